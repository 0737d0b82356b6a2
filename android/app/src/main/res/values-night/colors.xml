<resources>
    <color name="primary">#FFFFFF</color>
</resources>
