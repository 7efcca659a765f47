<?xml version="1.0" encoding="utf-8"?>
<!-- The oval track, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M41.5,39a15,15 0,0 0,0 30M66.5,39a15,15 0,0 1,0 30"
        android:strokeColor="#7FD4FF"
        android:strokeWidth="6" />
    <path
        android:pathData="M43.5,39h21"
        android:strokeColor="#5BE3A8"
        android:strokeWidth="6" />
    <path
        android:pathData="M43.5,69h19.5"
        android:strokeColor="#FFCB52"
        android:strokeWidth="6" />
    <path
        android:pathData="M64.75,63v12"
        android:strokeColor="#EEF6FC"
        android:strokeWidth="2" />
</vector>
