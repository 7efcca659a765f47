<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F3F8FC</color>
    <color name="on_surface">#0B1C2C</color>
    <color name="primary">#00639A</color>
    <color name="best_lap">#7F5700</color>
    <color name="fastest">#00714A</color>
    <color name="text_highlight">#4D00639A</color>
    <color name="launcher_background">#08131F</color>
</resources>
