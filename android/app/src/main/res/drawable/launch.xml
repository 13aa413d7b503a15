<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:width="200dp" android:height="200dp" android:drawable="@drawable/mark" android:gravity="center" />
</layer-list>
