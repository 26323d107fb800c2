<resources>
    <color name="primary">#8EC2F5</color>
    <color name="background">#111418</color>
</resources>
