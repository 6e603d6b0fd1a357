<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:id="@android:id/background">
        <shape android:innerRadius="23dp" android:shape="ring" android:thickness="7dp" android:useLevel="false">
            <solid android:color="@color/track" />
        </shape>
    </item>
    <item android:id="@android:id/progress">
        <rotate android:fromDegrees="270" android:toDegrees="270">
            <shape android:innerRadius="23dp" android:shape="ring" android:thickness="7dp" android:useLevel="true">
                <solid android:color="@color/highlight" />
            </shape>
        </rotate>
    </item>
</layer-list>
