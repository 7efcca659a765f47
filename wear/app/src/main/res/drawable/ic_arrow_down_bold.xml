<?xml version="1.0" encoding="utf-8"?>
<!-- "arrow-down-bold" from Material Design Icons by Pictogrammers, Apache-2.0 -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M9,4H15V12H19.84L12,19.84L4.16,12H9V4Z" />
</vector>
