<resources>
    <color name="page">#12102B</color>
    <color name="primary">#8FC5FA</color>
</resources>
