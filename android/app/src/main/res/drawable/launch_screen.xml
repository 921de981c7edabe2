<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/evergreen" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/gold" />
            <corners android:radius="25dp" />
        </shape>
    </item>
    <item
        android:width="154dp"
        android:height="154dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
