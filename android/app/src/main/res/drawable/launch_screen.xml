<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <gradient android:startColor="@color/gradient_start" android:endColor="@color/gradient_end" android:angle="0" />
            <corners android:radius="24dp" />
        </shape>
    </item>
    <item android:width="144dp" android:height="144dp" android:gravity="center" android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
