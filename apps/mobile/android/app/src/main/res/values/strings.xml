<resources>
    <string name="app_name">Rafta</string>
</resources>
