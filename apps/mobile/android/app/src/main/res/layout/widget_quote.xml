<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:orientation="vertical">

    <TextView android:id="@+id/caption" style="@style/WidgetText.Caption" android:text="@string/widget_brand" />

    <TextView
        android:id="@+id/headline"
        style="@style/WidgetText"
        android:layout_height="0dp"
        android:layout_marginTop="6dp"
        android:layout_marginBottom="6dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="20sp"
        android:autoSizeMinTextSize="12sp"
        android:autoSizeTextType="uniform"
        android:gravity="center_vertical"
        android:maxLines="10"
        android:text="@string/widget_quote_about"
        android:textColor="@color/ink"
        android:textSize="15sp" />

    <TextView android:id="@+id/detail" style="@style/WidgetText" />
</LinearLayout>
