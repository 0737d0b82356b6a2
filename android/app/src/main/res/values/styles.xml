<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Shown until JavaScript renders. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <!-- Colours the date picker and other system controls. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- MainActivity replaces this theme with AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
    </style>

</resources>
