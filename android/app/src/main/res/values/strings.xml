<resources>
    <string name="app_name">JanitorialStaff</string>
</resources>
