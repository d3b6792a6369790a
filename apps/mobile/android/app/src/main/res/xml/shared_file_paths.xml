<paths>
    <!-- react-native-share's own provider covers only the internal cache. -->
    <files-path name="stored" path="users/" />
    <external-cache-path name="captures" path="." />
</paths>
