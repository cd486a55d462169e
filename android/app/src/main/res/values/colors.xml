<resources>
    <color name="app_background">#F5F7FC</color>
    <color name="app_primary">#1B56B3</color>
</resources>
