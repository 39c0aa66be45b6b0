<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">MicWarden</string>
    <string name="channel_guard">Guard status</string>
    <string name="channel_alerts">Alerts with sound</string>
    <string name="channel_silent_alerts">Silent alerts</string>
    <string name="guard_notification_title">Mic guard on</string>
    <string name="settings_page_missing">This phone doesn’t have that page. Opened app settings instead.</string>
    <string name="tile_label">Mic lock</string>
    <string name="tile_guard_off">Guard off</string>
    <string name="tile_unlocked">Unlocked</string>
    <string name="tile_locking">Locking…</string>
    <string name="tile_locked">Locked</string>
    <string name="tile_paused">Paused for call</string>
    <string name="tile_not_holding">Not blocking</string>
    <string name="tile_needs_restore">Tap to restore</string>
    <string name="tile_needs_permission">Needs permission</string>
    <string name="rationale_title">Why MicWarden uses the mic</string>
    <string name="rationale_body">While the lock is on, MicWarden holds the microphone open so that other apps get silence. Android shows this as microphone use.\n\nMicWarden never listens to the sound, never saves it, and has no Internet access.</string>
</resources>
