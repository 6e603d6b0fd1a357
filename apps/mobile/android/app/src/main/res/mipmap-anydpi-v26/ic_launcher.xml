<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/splash" />
    <foreground android:drawable="@drawable/launcher_mark" />
    <monochrome android:drawable="@drawable/launcher_mark" />
</adaptive-icon>
