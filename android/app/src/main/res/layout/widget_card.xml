<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sky"
    android:orientation="vertical"
    android:padding="12dp">

    <LinearLayout
        android:id="@+id/alert_strip"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingStart="8dp"
        android:paddingTop="4dp"
        android:paddingEnd="8dp"
        android:paddingBottom="4dp">
        <TextView android:id="@+id/alert" style="@style/WidgetText" />
        <TextView android:id="@+id/alert_detail" style="@style/WidgetText.Caption" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:gravity="center_vertical">
        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:orientation="vertical">
            <TextView android:id="@+id/place" style="@style/WidgetText" />
            <TextView android:id="@+id/temperature" style="@style/WidgetText.Figure" />
            <TextView android:id="@+id/condition" style="@style/WidgetText.Caption" />
        </LinearLayout>
        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:orientation="vertical">
            <TextView android:id="@+id/score_label" style="@style/WidgetText.Caption" />
            <TextView android:id="@+id/score" style="@style/WidgetText.Figure" />
            <TextView android:id="@+id/band" style="@style/WidgetText" />
        </LinearLayout>
    </LinearLayout>

    <TextView android:id="@+id/note" style="@style/WidgetText.Caption" />
</LinearLayout>
