<resources>
    <string name="app_name">Anilla</string>
</resources>
