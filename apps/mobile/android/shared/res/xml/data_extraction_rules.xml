<data-extraction-rules>
    <!-- From Android 12, allowBackup does not stop a transfer to a new device, on which the stored
         session could not be decrypted. -->
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
