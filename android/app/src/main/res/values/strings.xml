<resources>
    <string name="app_name">Eftase</string>
</resources>
