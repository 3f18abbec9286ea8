<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#171717</color>
    <color name="text">#F5F8FA</color>
    <color name="accent">#6CC0FF</color>
    <bool name="is_light_theme">false</bool>
</resources>
