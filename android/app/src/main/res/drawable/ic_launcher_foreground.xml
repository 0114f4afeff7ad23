<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <group android:rotation="-17" android:pivotX="16" android:pivotY="26">
            <path
                android:name="lid"
                android:fillColor="#FFFFFF"
                android:pathData="M16.5,22h31a3.5,3.5 0 0 1 0,7h-31a3.5,3.5 0 0 1 0,-7z" />
        </group>
        <path
            android:name="box"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20,31h24a6,6 0 0 1 6,6v9a6,6 0 0 1 -6,6h-24a6,6 0 0 1 -6,-6v-9a6,6 0 0 1 6,-6z M23.586,42.914l5,5a2,2 0 0 0 2.828,0l9.5,-9.5a2,2 0 0 0 -2.828,-2.828L30,43.672l-3.586,-3.586a2,2 0 0 0 -2.828,2.828z" />
    </group>
</vector>
