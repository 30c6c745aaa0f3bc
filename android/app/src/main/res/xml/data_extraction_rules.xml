<!--
    allowBackup does not prevent a transfer to a new phone, which lacks the Keystore key that
    decrypts the offline queue.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
