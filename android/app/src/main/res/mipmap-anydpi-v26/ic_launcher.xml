<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background>
        <color android:color="#0074E6" />
    </background>
    <foreground>
        <inset android:drawable="@mipmap/ic_launcher_art" android:inset="16%" />
    </foreground>
</adaptive-icon>
