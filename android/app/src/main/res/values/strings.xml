<resources>
    <string name="app_name">Ayumi</string>
</resources>
