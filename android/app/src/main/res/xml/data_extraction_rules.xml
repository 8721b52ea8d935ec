<?xml version="1.0" encoding="utf-8"?>
<!-- Only records are copied: a restored device must create its own installationId. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage/databases/records/" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/records/" />
    </device-transfer>
</data-extraction-rules>
