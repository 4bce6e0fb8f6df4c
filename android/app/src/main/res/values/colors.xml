<resources>
    <color name="background">#05000a</color>
    <color name="brand_text">#b366ff</color>
    <color name="bootsplash_background">#05000a</color>
</resources>
