<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">MicWarden</string>
    <string name="channel_guard">État de la surveillance</string>
    <string name="channel_alerts">Alertes sonores</string>
    <string name="channel_silent_alerts">Alertes silencieuses</string>
    <string name="guard_notification_title">Surveillance du micro activée</string>
    <string name="settings_page_missing">Page absente sur ce téléphone. Voici les paramètres de l’appli.</string>
    <string name="tile_label">Verrou du micro</string>
    <string name="tile_guard_off">Surveillance arrêtée</string>
    <string name="tile_unlocked">Déverrouillé</string>
    <string name="tile_locking">Verrouillage…</string>
    <string name="tile_locked">Verrouillé</string>
    <string name="tile_paused">En pause (appel)</string>
    <string name="tile_not_holding">Ne bloque pas</string>
    <string name="tile_needs_restore">À rétablir</string>
    <string name="tile_needs_permission">Autorisation requise</string>
    <string name="rationale_title">Pourquoi MicWarden utilise le micro</string>
    <string name="rationale_body">Quand le verrou est actif, MicWarden occupe le micro pour que les autres applis reçoivent du silence. Android affiche cela comme une utilisation du micro.\n\nMicWarden n’écoute jamais le son, ne l’enregistre jamais et n’a pas accès à Internet.</string>
</resources>
