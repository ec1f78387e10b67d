<?xml version="1.0" encoding="utf-8"?>
<!-- The 48-unit glyph of assets/logo.svg, scaled to the visible 72 dp of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M33,15.5 a12,12 0 1 0 0,17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M24,24 h16"
            android:strokeColor="#FFC531"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
        <path
            android:fillColor="#FFC531"
            android:pathData="M20.5,24 a3.5,3.5 0 1 0 7,0 a3.5,3.5 0 1 0 -7,0 z" />
    </group>
</vector>
