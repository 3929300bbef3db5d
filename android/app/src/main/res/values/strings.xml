<resources>
    <string name="app_name">Pagebell</string>
</resources>
