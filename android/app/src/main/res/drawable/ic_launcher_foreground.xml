<?xml version="1.0" encoding="utf-8"?>
<!-- Redrawn from "truck-check-outline" of Material Design Icons (Apache License 2.0). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M3 4H17V8H20L23 12V17H21A3 3 0 0 1 15 17H9A3 3 0 0 1 3 17H1V6A2 2 0 0 1 3 4ZM3 6V15H3.764A3 3 0 0 1 8.236 15H15V6ZM17 9.5V12H21.46L19.5 9.5ZM4.5 17A1.5 1.5 0 0 0 7.5 17A1.5 1.5 0 0 0 4.5 17ZM16.5 17A1.5 1.5 0 0 0 19.5 17A1.5 1.5 0 0 0 16.5 17ZM5 10.3L6.4 8.9L8 10.5L11.6 6.9L13 8.3L8 13.3Z" />
    </group>
</vector>
