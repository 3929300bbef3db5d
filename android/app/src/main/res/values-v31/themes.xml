<resources>
  <style name="Theme.Pagebell" parent="Base.Theme.Pagebell">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
    <item name="android:windowSplashScreenBackground">@color/background</item>
  </style>
</resources>
