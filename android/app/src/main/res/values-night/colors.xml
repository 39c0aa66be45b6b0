<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#9FACFF</color>
    <color name="background">#0D1120</color>
</resources>
