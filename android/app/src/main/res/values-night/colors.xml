<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window">#0B1118</color>
    <color name="accent">#56D4C8</color>
</resources>
