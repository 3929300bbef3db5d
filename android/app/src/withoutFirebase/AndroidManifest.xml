<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <application>
    <!-- ML Kit, which decodes QR codes, uploads usage metrics through the backend that this
         service names. Crashlytics needs the same backend, so builds with Firebase keep it. -->
    <service
      android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
      tools:ignore="MissingClass"
      tools:node="remove" />
  </application>
</manifest>
