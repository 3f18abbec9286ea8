<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#ECF1F3</color>
    <color name="text">#14202B</color>
    <color name="accent">#0066BF</color>
    <bool name="is_light_theme">true</bool>
</resources>
