<resources>
    <color name="screen_background">#0C1220</color>
    <color name="brand_primary">#FF8A4C</color>
</resources>
