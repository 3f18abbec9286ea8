<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <!-- The gradient spans the central 72 units, which the launcher's mask leaves visible. -->
            <gradient
                android:endColor="#40E0D0"
                android:endX="90"
                android:endY="90"
                android:startColor="#0091FF"
                android:startX="18"
                android:startY="18"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
