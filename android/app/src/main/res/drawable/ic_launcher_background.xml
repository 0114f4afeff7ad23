<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:startColor="@color/gradient_start" android:endColor="@color/gradient_end" android:angle="0" />
</shape>
