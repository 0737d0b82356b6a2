<resources>
    <color name="launch_background">#0A0A0A</color>
    <color name="background">#F4F4F4</color>
    <color name="primary">#141414</color>
</resources>
