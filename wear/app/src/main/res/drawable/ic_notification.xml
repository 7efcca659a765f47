<?xml version="1.0" encoding="utf-8"?>
<!-- The track and its finish line. The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M11.5,17.5 H8 a5.5,5.5 0 0 1 0,-11 h8 a5.5,5.5 0 0 1 0,11"
        android:strokeWidth="2.4"
        android:strokeColor="#FFFFFF" />
    <path
        android:pathData="M13.75,14.5 V20.5"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF" />
</vector>
