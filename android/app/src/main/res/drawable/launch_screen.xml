<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand_start" />
    <item android:drawable="@drawable/logo" android:gravity="center" android:width="192dp" android:height="192dp" />
</layer-list>
