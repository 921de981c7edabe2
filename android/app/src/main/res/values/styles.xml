<resources>

    <!-- The app has no dark theme, so system dialogs and text inputs stay light. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/evergreen</item>
        <item name="colorPrimary">@color/evergreen</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:statusBarColor">@color/evergreen</item>
        <item name="android:windowBackground">@color/evergreen</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
