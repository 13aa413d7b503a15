<resources>
    <string name="app_name">Baytill</string>
</resources>
