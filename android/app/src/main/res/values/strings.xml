<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Lamplit</string>
    <string name="verse_widget_name">Verse</string>
    <string name="verse_widget_description">Today’s verse, or one that you pin.</string>
    <string name="practice_widget_name">Practice</string>
    <string name="practice_widget_description">Say a verse from memory, then tap to check.</string>
</resources>
