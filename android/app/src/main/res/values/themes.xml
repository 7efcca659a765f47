<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Lapboard" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <!-- Tints the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <item name="android:textColorHighlight">@color/text_highlight</item>
        <!-- Text fields draw their own outline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Lapboard.Starting" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="postSplashScreenTheme">@style/Theme.Lapboard</item>
    </style>
</resources>
