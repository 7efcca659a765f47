<?xml version="1.0" encoding="utf-8"?>
<!-- The oval track: two corners and two straights. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M7.75,6.25a5.75,5.75 0,0 0,0 11.5M16.25,6.25a5.75,5.75 0,0 1,0 11.5M9,6.25h6M9,17.75h6"
        android:strokeColor="#FFFFFFFF"
        android:strokeWidth="2.5" />
</vector>
