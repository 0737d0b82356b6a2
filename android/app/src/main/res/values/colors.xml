<resources>
    <color name="launch_background">#0A0A0A</color>
    <color name="primary">#141414</color>
</resources>
