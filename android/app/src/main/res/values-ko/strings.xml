<resources>
    <string name="app_name">길로그</string>
</resources>
