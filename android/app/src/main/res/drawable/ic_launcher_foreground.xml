<?xml version="1.0" encoding="utf-8"?>
<!-- The "footprints" icon of Lucide (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.75"
        android:scaleY="1.75"
        android:translateX="33"
        android:translateY="33">
        <path
            android:pathData="M4,16 v-2.38 C4,11.5 2.97,10.5 3,8 c0.03,-2.72 1.49,-6 4.5,-6 C9.37,2 10,3.8 10,5.5 c0,3.11 -2,5.66 -2,8.68 V16 a2,2 0 1 1 -4,0 z M20,20 v-2.38 c0,-2.12 1.03,-3.12 1,-5.62 c-0.03,-2.72 -1.49,-6 -4.5,-6 C14.63,6 14,7.8 14,9.5 c0,3.11 2,5.66 2,8.68 V20 a2,2 0 1 0 4,0 z M16,17 h4 M4,13 h4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
