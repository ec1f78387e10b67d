<?xml version="1.0" encoding="utf-8"?>
<!-- The equivalent of data_extraction_rules.xml up to API 30. -->
<full-backup-content>
    <exclude domain="external" path="." />
</full-backup-content>
