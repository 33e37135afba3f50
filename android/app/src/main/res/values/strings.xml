<resources>
    <string name="app_name">Listing Analyzer</string>
</resources>
