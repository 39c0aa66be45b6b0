<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#3647D1</color>
    <color name="primary">#3647D1</color>
    <color name="background">#FFFFFF</color>
</resources>
