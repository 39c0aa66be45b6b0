<?xml version="1.0" encoding="utf-8"?>
<!-- The scale keeps the logo inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:pivotX="12" android:pivotY="12" android:scaleX="0.5" android:scaleY="0.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12 1.5 20 4.5V11.2C20 16.3 16.8 20.5 12 22.5 7.2 20.5 4 16.3 4 11.2V4.5Z M12 6A2 2 0 0 0 10 8V11.5A2 2 0 0 0 14 11.5V8A2 2 0 0 0 12 6Z M7.6 11.2V11.5A4.4 4.4 0 0 0 11.3 15.84V17.8H12.7V15.84A4.4 4.4 0 0 0 16.4 11.5V11.2H15V11.5A3 3 0 0 1 9 11.5V11.2Z" />
    </group>
</vector>
