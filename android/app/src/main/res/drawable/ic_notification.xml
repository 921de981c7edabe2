<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:pathData="M74,29H32a10.5,10.5 0 0 0 0,21h36a10.5,10.5 0 0 1 0,21H26"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
    </group>
</vector>
