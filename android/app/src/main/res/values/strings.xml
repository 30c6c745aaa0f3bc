<resources>
    <string name="app_name">Gilog</string>
</resources>
