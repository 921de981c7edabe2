<resources>
    <string name="app_name">Swath</string>
</resources>
