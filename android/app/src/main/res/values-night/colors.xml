<resources>
    <color name="paper">#101B1C</color>
    <color name="text_cursor">#8AD3C9</color>
</resources>
