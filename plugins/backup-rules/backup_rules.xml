<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. The "file" domain, which holds the packs, is not included. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
</full-backup-content>
