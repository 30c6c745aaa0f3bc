<resources>
    <color name="background">#0A0F16</color>
    <color name="brand_text">#94B2FF</color>
</resources>
