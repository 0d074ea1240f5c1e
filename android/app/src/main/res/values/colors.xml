<resources>
    <color name="primary">#E31E24</color>
    <color name="launch_background">#0F1923</color>
</resources>
