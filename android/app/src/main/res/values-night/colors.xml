<?xml version="1.0" encoding="utf-8"?>
<!-- The default theme's dark colors, for what Android draws without JavaScript. -->
<resources>
    <color name="accent">#7ad0c6</color>
    <color name="background">#0a1514</color>
</resources>
