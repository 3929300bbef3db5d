<resources>
  <color name="background">#f1f5f9</color>
  <color name="incoming_call_background">#0f172a</color>
  <color name="primary">#2563eb</color>
  <bool name="is_background_light">true</bool>
</resources>
