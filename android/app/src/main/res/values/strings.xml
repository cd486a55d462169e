<resources>
    <string name="app_name">Footing</string>
</resources>
