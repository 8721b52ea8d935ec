<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="async-storage/databases/records/" />
</full-backup-content>
