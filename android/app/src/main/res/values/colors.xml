<resources>
    <color name="background">#F3F6FA</color>
    <color name="brand">#1B4FD8</color>
    <color name="brand_text">#1B4FD8</color>
</resources>
