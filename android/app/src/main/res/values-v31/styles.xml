<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/sky_top</item>
    </style>
</resources>
