<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Lapboard</string>

    <!-- Shared -->
    <string name="no_value">–</string>
    <string name="value_km">%1$s km</string>
    <string name="value_kmh">%1$s km/h</string>
    <string name="value_m">%1$s m</string>
    <string name="lap_number">Lap %1$d</string>
    <plurals name="lap_count">
        <item quantity="one">%1$d lap</item>
        <item quantity="other">%1$d laps</item>
    </plurals>
    <string name="best">Best</string>
    <string name="best_lap">Best lap</string>
    <string name="no_laps_yet">No laps yet</string>
    <string name="test">Test</string>
    <string name="test_mode">Test mode</string>
    <string name="lane">Lane</string>
    <string name="lane_outer">Outer</string>
    <string name="lane_inner">Inner</string>
    <string name="lane_warmup">Warm-up</string>
    <string name="done">Done</string>

    <!-- Home -->
    <string name="start">Start</string>
    <string name="start_test">Start test</string>
    <string name="no_transponder_message">Link your transponder to see every lap.</string>
    <string name="enter_id">Enter ID</string>
    <string name="try_test_mode">Try test mode</string>
    <string name="feed_not_configured_message">This version is not connected to the rink’s timing yet.</string>
    <string name="storage_error_title">Storage error</string>
    <string name="storage_error_message">Your rides can’t be opened. Nothing was erased.</string>
    <string name="try_again">Try again</string>

    <!-- Session -->
    <string name="stop">Stop</string>
    <string name="ready">Ready</string>
    <string name="zero_time">0.0</string>
    <string name="waiting_for_first_passing">Waiting for\nfirst passing</string>
    <string name="last">Last</string>
    <string name="invalid_lap">Invalid</string>
    <string name="best_time">Best %1$s</string>
    <string name="best_lap_banner">Best lap!</string>
    <string name="close">Close</string>
    <string name="heart_rate_description">Heart rate %1$s beats per minute</string>
    <string name="no_heart_rate">No heart rate</string>
    <string name="allow_sensors_no_value">– Allow sensors</string>
    <string name="status_offline">Timing offline</string>
    <string name="status_offline_hint">Reconnecting. Missed laps will fill in.</string>
    <string name="status_no_network">No network</string>
    <string name="status_no_network_hint">Join Wi-Fi, or keep your phone nearby.</string>
    <string name="status_no_feed">No rink timing</string>
    <string name="status_no_feed_hint">No rink timing in this version yet.</string>
    <string name="status_not_saved">Not saved yet</string>
    <string name="status_not_saved_hint">Laps not saved. Free up watch storage.</string>

    <!-- Laps -->
    <string name="no_laps_message">Lap 1 starts when you cross the finish line.</string>
    <string name="incomplete_ride_message">They appear when the rink’s timing is back.</string>
    <string name="lap_list_description">%1$s. Best: lap %2$d, %3$s</string>
    <string name="rest">Rest</string>
    <string name="invalid_too_short">Too short</string>
    <string name="invalid_too_long">Break</string>
    <string name="invalid_missed_finish">Finish loop missed</string>
    <string name="delta_to_best">%1$s to best</string>
    <string name="no_sections_message">No sections were timed on this lap.</string>
    <string name="not_timed">Not timed</string>
    <string name="fastest">Fastest</string>
    <string name="slowest">Slowest</string>
    <string name="missing_lap_title">Lap changed</string>
    <string name="missing_lap_message">Swipe right to see the updated laps.</string>

    <!-- Graphs -->
    <string name="no_graphs_title">No graphs</string>
    <string name="no_graphs_message">Heart rate and speed appear as you skate.</string>
    <string name="no_graphs_ride_message">This ride has no heart rate or speed.</string>
    <string name="heart_rate_graph">Graph of heart rate over the whole ride</string>
    <string name="speed_graph">Graph of speed over the whole ride</string>
    <string name="no_speed">No speed</string>
    <string name="unit_kmh">km/h</string>
    <string name="unit_average">avg</string>
    <string name="unit_average_kmh">km/h avg</string>
    <string name="max_value">max %1$s</string>

    <!-- Rides -->
    <string name="rides">Rides</string>
    <string name="no_rides_title">No rides yet</string>
    <string name="no_rides_message">Swipe right and start a session.</string>
    <string name="ride_incomplete">Laps may follow</string>
    <string name="not_on_phone">Not on phone yet</string>
    <string name="statistic_laps">Laps</string>
    <string name="statistic_distance">km</string>
    <string name="statistic_duration">Time</string>
    <string name="statistic_average_lap">Avg lap</string>
    <string name="statistic_average_speed">Avg km/h</string>
    <string name="statistic_average_bpm">Avg bpm</string>
    <string name="statistic_max_bpm">Max bpm</string>
    <string name="unreadable_ride_title">Can’t open</string>
    <string name="unreadable_ride_message">This ride can’t be read. Look for it on your phone.</string>

    <!-- Settings -->
    <string name="settings">Settings</string>
    <string name="transponder">Transponder</string>
    <string name="not_linked">Not linked</string>
    <string name="finish_loop">Finish loop</string>
    <string name="keep_screen_on">Screen on</string>
    <string name="keep_screen_on_hint">While skating. Uses battery.</string>
    <string name="test_mode_hint">Sample laps</string>
    <string name="allow_sensors">Allow sensors</string>
    <string name="allow_sensors_hint">For heart rate</string>
    <string name="sync_now">Sync now</string>
    <string name="phone_nearby">Phone nearby</string>
    <string name="phone_not_nearby">Phone not nearby</string>
    <string name="watch_update_required">Update Lapboard on this watch</string>
    <string name="no_rides_to_send">No rides to send</string>
    <plurals name="rides_to_send">
        <item quantity="one">%1$d ride to send</item>
        <item quantity="other">%1$d rides to send</item>
    </plurals>
    <string name="unlink">Unlink</string>
    <string name="about">About</string>

    <!-- Transponder ID -->
    <string name="transponder_id">Transponder ID</string>
    <string name="transponder_id_hint">7 letters and digits, printed on your chip</string>
    <string name="transponder_id_too_short">Too short. An ID has 7 letters and digits.</string>
    <string name="transponder_id_too_long">Too long. An ID has 7 letters and digits.</string>
    <string name="transponder_id_invalid_character">Use only the letters A to Z and digits.</string>
    <string name="tap_to_type">Tap to type</string>
    <string name="save">Save</string>

    <!-- About -->
    <string name="version">Version %1$s</string>
    <string name="privacy">Privacy</string>
    <string name="privacy_summary">No account, no analytics and no cloud backup.</string>
    <string name="privacy_feed">Your transponder ID goes to the rink’s timing to fetch your laps.</string>
    <string name="privacy_phone">Rides, heart rate and settings go only to your own phone, when it is nearby. If Bluetooth drops midway, Google may relay the rest, encrypted.</string>
    <string name="licences">Licences</string>
    <string name="licence_fonts">Barlow fonts: SIL Open Font License 1.1.</string>
    <string name="licence_icons">Material Design Icons by Pictogrammers: Apache License 2.0.</string>
    <string name="licence_libraries">AndroidX, Kotlin, Gson and Guava: Apache License 2.0.</string>

    <!-- Dialogs -->
    <string name="stop_title">End session?</string>
    <string name="stop_message">Your ride will be saved.</string>
    <string name="stop_idle_message">No passing for 10 minutes.</string>
    <string name="stop_offline_message">Timing is offline. Laps may still arrive later.</string>
    <string name="stop_for_setting_message">This change applies to a new session.</string>
    <string name="discard_title">Discard ride?</string>
    <string name="discard_message">It has no laps.</string>
    <string name="unlink_title">Unlink transponder?</string>
    <string name="unlink_message">Your rides are kept.</string>
    <string name="save_failed_title">Not saved</string>
    <string name="save_failed_message">Free up space on your watch and try again.</string>

    <!-- Notification and complication -->
    <string name="notification_channel">Running session</string>
    <string name="notification_recording">Recording laps</string>
    <string name="notification_last_lap">Lap %1$d · %2$s</string>
    <string name="complication_best_test_lap">Best test lap</string>
    <string name="complication_preview_time">34.10</string>
</resources>
