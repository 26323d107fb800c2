<resources>
    <string name="app_name">Dandali</string>
</resources>
