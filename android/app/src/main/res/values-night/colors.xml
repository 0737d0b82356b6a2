<resources>
    <color name="background">#0E0E0E</color>
    <color name="primary">#FFFFFF</color>
</resources>
