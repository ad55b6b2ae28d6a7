<resources>
    <color name="page">#F9FAFB</color>
    <color name="accent">#15803D</color>
</resources>
