<resources>
    <string name="app_name">매물 분석기</string>
</resources>
