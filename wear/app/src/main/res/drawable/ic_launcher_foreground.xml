<?xml version="1.0" encoding="utf-8"?>
<!-- The track's corners, straights and finish line, within the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M42.5,40 a14,14 0 0 0 0,28 M65.5,40 a14,14 0 0 1 0,28"
        android:strokeWidth="6"
        android:strokeColor="#7FD4FF" />
    <path
        android:pathData="M44,40 H64"
        android:strokeWidth="6"
        android:strokeColor="#5BE3A8" />
    <path
        android:pathData="M44,68 H60.5"
        android:strokeWidth="6"
        android:strokeColor="#FFCB52" />
    <path
        android:pathData="M63,62.5 V73.5"
        android:strokeWidth="2.4"
        android:strokeColor="#EEF6FC" />
</vector>
