<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/app_background" />
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
