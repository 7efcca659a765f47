<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Lapboard</string>
    <string name="session_channel_name">Session in progress</string>
    <string name="alert_channel_name">Session reminders</string>
    <string name="session_resuming">Resuming your session…</string>
</resources>
