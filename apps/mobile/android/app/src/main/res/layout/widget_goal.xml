<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:gravity="center_vertical"
    android:orientation="vertical">

    <TextView android:id="@+id/caption" style="@style/WidgetText.Caption" android:text="@string/widget_brand" />

    <FrameLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="6dp"
        android:layout_marginBottom="4dp"
        android:importantForAccessibility="noHideDescendants">

        <ProgressBar
            android:id="@+id/progress"
            style="@android:style/Widget.ProgressBar.Horizontal"
            android:layout_width="60dp"
            android:layout_height="60dp"
            android:progressDrawable="@drawable/widget_ring" />

        <TextView
            android:id="@+id/figure"
            style="@style/WidgetText.Headline"
            android:layout_width="wrap_content"
            android:layout_gravity="center" />
    </FrameLayout>

    <TextView
        android:id="@+id/headline"
        style="@style/WidgetText.Headline"
        android:maxLines="3"
        android:text="@string/widget_goal" />

    <TextView android:id="@+id/note" style="@style/WidgetText" />
</LinearLayout>
