<?xml version="1.0" encoding="utf-8"?>
<!-- From src/screens/shared/theme/tokens.json. The widget is dark in both themes. -->
<resources>
    <color name="window">#F1F4F8</color>
    <color name="accent">#09706A</color>
    <color name="sky_top">#0B1118</color>
    <color name="sky_bottom">#223A4C</color>
    <color name="widget_text">#F2F6FA</color>
    <color name="widget_text_secondary">#B4C1D0</color>
    <color name="band_low">#8FB8DE</color>
    <color name="band_elevated">#F7CE4B</color>
    <color name="band_high">#FF8064</color>
    <color name="warning">#BE2323</color>
    <color name="on_warning">#FFFFFF</color>
    <color name="watch">#F7CE4B</color>
    <color name="on_watch">#0B1118</color>
    <color name="unchecked">#344456</color>
</resources>
