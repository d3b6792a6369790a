<resources>
    <color name="screen_background">#F6F7F9</color>
    <color name="brand_primary">#BC420B</color>
</resources>
