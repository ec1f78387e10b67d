<?xml version="1.0" encoding="utf-8"?>
<!-- The database and the photos are both in internal storage, so a backup holds both or neither.
     External storage holds only the photo picker's temporary files. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
