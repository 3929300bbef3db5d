<resources>
  <color name="background">#0f172a</color>
  <bool name="is_background_light">false</bool>
</resources>
