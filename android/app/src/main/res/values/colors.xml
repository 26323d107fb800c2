<resources>
    <color name="primary">#075CAB</color>
    <color name="background">#F7F8FA</color>
    <color name="launch_background">#075CAB</color>
</resources>
