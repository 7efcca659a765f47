<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The simulated rink serves plain HTTP. -->
    <application
        android:name="app.lapboard.wear.DebugLapboardApplication"
        android:usesCleartextTraffic="true"
        tools:replace="android:name,android:usesCleartextTraffic" />
</manifest>
