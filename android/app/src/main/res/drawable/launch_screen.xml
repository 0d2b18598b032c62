<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/brand" />
        </shape>
    </item>
    <item android:width="132dp" android:height="132dp" android:gravity="center"
        android:drawable="@mipmap/ic_launcher_foreground" />
</layer-list>
