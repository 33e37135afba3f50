<resources>
    <string name="app_name">ListingAnalyzer</string>
</resources>
