<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M74,29H32a10.5,10.5 0 0 0 0,21h36a10.5,10.5 0 0 1 0,21H26"
            android:strokeColor="#0C3B2E"
            android:strokeLineCap="round"
            android:strokeWidth="10" />
    </group>
</vector>
