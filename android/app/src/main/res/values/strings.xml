<resources>
    <string name="app_name">Lidwell</string>
</resources>
