<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="Base.Theme.Pagebell" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="android:colorBackground">@color/background</item>
    <!-- Text fields draw their own border and padding. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowLightStatusBar">@bool/is_background_light</item>
  </style>

  <style name="Theme.Pagebell" parent="Base.Theme.Pagebell" />

  <style name="Theme.Pagebell.IncomingCall" parent="Base.Theme.Pagebell">
    <item name="android:colorBackground">@color/incoming_call_background</item>
    <item name="android:windowBackground">@color/incoming_call_background</item>
    <item name="android:windowLightStatusBar">false</item>
    <!-- Keeps the navigation bar dark over the call when the system theme is light. -->
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
  </style>
</resources>
