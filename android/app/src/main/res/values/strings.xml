<resources>
    <string name="app_name">Homefelt</string>
</resources>
