<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Read by Play services. The phone app finds this watch by the capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>lapboard_watch</item>
    </string-array>
</resources>
