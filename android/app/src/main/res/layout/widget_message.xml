<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/message"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sky"
    android:gravity="center"
    android:padding="12dp"
    android:text="@string/widget_checking"
    android:textColor="@color/widget_text" />
