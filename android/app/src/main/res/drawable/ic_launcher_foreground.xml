<!-- The paths of assets/icon.svg, scaled to the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="2.4" android:scaleY="2.4" android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M9.75,6 A1.25,1.25 0 0 1 12.25,6 V24 A1.25,1.25 0 0 1 9.75,24 Z" />
        <path android:fillColor="#F4B63F" android:pathData="M13,7 H20 L24,11 L20,15 H13 Z" />
    </group>
</vector>
