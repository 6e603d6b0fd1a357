<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/track" />
    <corners android:radius="8dp" />
</shape>
