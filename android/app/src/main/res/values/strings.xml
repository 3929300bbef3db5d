<resources>
  <string name="app_name">Pagebell</string>
  <string name="call_channel_name">Alert calls</string>
  <string name="call_channel_description">Alerts that ring like a phone call, at ringer volume</string>
</resources>
