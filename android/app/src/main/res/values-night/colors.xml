<resources>
    <color name="app_background">#0B1120</color>
    <color name="app_primary">#8AB6FF</color>
</resources>
