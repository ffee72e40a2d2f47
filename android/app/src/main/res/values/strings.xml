<resources>
    <string name="app_name">Stormwake</string>
</resources>
