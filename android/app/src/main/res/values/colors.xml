<!-- These repeat src/shared/ui/theme.ts for the parts that the system draws. -->
<resources>
    <color name="page">#F7F6FB</color>
    <color name="primary">#0F5FAD</color>
    <color name="gradient_start">#6A35C2</color>
    <color name="gradient_end">#0F5FAD</color>
</resources>
