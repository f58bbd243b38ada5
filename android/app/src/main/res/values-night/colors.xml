<resources>
    <color name="paper">#101B1C</color>
    <color name="text_cursor">#D8ECE8</color>
</resources>
