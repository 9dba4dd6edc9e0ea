<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher. The "file" domain, which holds the packs, is not included. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
