<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="#1667D1" android:startColor="#143F8A" />
</shape>
