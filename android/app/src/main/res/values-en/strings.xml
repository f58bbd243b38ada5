<resources>
    <string name="app_name">Jalon</string>
</resources>
