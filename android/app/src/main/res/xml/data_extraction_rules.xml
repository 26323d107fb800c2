<?xml version="1.0" encoding="utf-8"?>
<!-- On Android 12 and later, allowBackup="false" does not stop a transfer of the tokens to another device. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
