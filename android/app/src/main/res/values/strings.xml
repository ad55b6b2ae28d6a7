<resources>
    <string name="app_name">Tideline</string>
</resources>
