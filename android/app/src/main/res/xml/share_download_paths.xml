<!-- Replaces react-native-share's FileProvider paths with the one directory that the app shares from. -->
<paths>
    <cache-path name="temporary" path="temporary/" />
</paths>
