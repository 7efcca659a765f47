<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Read by Play services. The watch app finds this phone by the capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>lapboard_phone</item>
    </string-array>
</resources>
