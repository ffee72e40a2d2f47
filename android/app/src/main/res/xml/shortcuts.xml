<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE" />

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="alerts"
        android:shortcutShortLabel="@string/shortcut_alerts">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stormwake://ask/alerts"
            android:targetClass="app.stormwake.MainActivity"
            android:targetPackage="app.stormwake" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_alerts" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="outlook"
        android:shortcutShortLabel="@string/shortcut_outlook">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stormwake://ask/outlook"
            android:targetClass="app.stormwake.MainActivity"
            android:targetPackage="app.stormwake" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_outlook" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="nearest_tornado"
        android:shortcutShortLabel="@string/shortcut_nearest_tornado">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="stormwake://ask/nearest-tornado"
            android:targetClass="app.stormwake.MainActivity"
            android:targetPackage="app.stormwake" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_nearest_tornado" />
        </capability-binding>
    </shortcut>
</shortcuts>
