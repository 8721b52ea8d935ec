<?xml version="1.0" encoding="utf-8"?>
<!-- The default theme's light colors, for what Android draws without JavaScript. -->
<resources>
    <color name="accent">#007068</color>
    <color name="background">#f1f6f6</color>
</resources>
