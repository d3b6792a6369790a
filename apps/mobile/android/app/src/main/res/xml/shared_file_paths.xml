<paths>
    <!-- view-shot may write here. react-native-share's provider covers only the internal cache. -->
    <external-cache-path name="captures" path="." />
</paths>
