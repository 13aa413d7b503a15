<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M54 28 80 43V76H72V49H36V76H28V43Z M40 53H68V77L63.33 74 58.67 77 54 74 49.33 77 44.67 74 40 77Z M45 58V61H63V58Z M45 65V68H56V65Z" />
</vector>
