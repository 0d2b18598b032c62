<resources>
    <string name="app_name" translatable="false">Janitorial Staff</string>
</resources>
