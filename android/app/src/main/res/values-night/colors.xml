<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#08131F</color>
    <color name="on_surface">#EEF6FC</color>
    <color name="primary">#7FD4FF</color>
    <color name="best_lap">#FFCB52</color>
    <color name="fastest">#5BE3A8</color>
    <color name="text_highlight">#4D7FD4FF</color>
</resources>
