<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Stormwake</string>
    <string name="shortcut_alerts">Active alerts</string>
    <string name="shortcut_outlook">Tornado outlook</string>
    <string name="shortcut_nearest_tornado">Nearest past tornado</string>
    <string name="widget_name">Conditions</string>
    <string name="widget_description">Temperature, tornado potential and any tornado watch or warning.</string>
    <string name="widget_place_title">Choose a place</string>
    <string name="widget_active_place">Active place</string>
    <string name="widget_checking">Checking…</string>
    <string name="widget_could_not_check">Stormwake could not check. Use official sources.</string>
</resources>
