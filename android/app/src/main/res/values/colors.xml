<resources>
    <color name="paper">#FBF8F3</color>
    <color name="text_cursor">#0B5351</color>
    <color name="icon_background">#0B5351</color>
</resources>
