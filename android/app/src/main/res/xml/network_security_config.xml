<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <!-- Self-hosted servers often use a private certificate authority. -->
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
