<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/mark" />
    <monochrome android:drawable="@drawable/mark" />
</adaptive-icon>
