<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <FrameLayout
        android:id="@+id/cover"
        android:layout_width="80dp"
        android:layout_height="120dp"
        android:layout_marginEnd="16dp"
        android:importantForAccessibility="noHideDescendants">

        <ImageView
            android:id="@+id/cloth"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:src="@drawable/widget_cloth" />

        <ImageView
            android:id="@+id/ornament"
            android:layout_width="40dp"
            android:layout_height="40dp"
            android:layout_gravity="center"
            android:src="@drawable/ic_notification" />
    </FrameLayout>

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView android:id="@+id/caption" style="@style/WidgetText.Caption" android:text="@string/widget_brand" />

        <TextView
            android:id="@+id/headline"
            style="@style/WidgetText.Headline"
            android:layout_marginTop="4dp"
            android:text="@string/widget_book" />

        <TextView android:id="@+id/detail" style="@style/WidgetText" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/note"
                style="@style/WidgetText"
                android:layout_width="0dp"
                android:layout_weight="1" />

            <TextView
                android:id="@+id/figure"
                style="@style/WidgetText.Headline"
                android:layout_width="wrap_content"
                android:textSize="15sp" />
        </LinearLayout>

        <ProgressBar
            android:id="@+id/progress"
            style="@android:style/Widget.ProgressBar.Horizontal"
            android:layout_width="match_parent"
            android:layout_height="4dp"
            android:layout_marginTop="4dp"
            android:progressDrawable="@drawable/widget_bar" />
    </LinearLayout>
</LinearLayout>
