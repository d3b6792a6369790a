<resources>
    <string name="app_name">Pipit</string>
    <color name="brand_navy">#14213D</color>
</resources>
