import type { en } from './en';

export const de: typeof en = {
  language: 'de',
  loading: 'Wird geladen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  done: 'Fertig',
  retry: 'Erneut versuchen',
  copy: 'Kopieren',
  copied: 'Kopiert',
  copyFailed: 'Nicht kopiert. Bitte tipp ihn ab.',
  unpair: 'Entkoppeln',
  pairAgain: 'Neu koppeln',
  pairedWith: 'Gekoppelt mit {{name}}',
  pairingTitle: 'Mit deinem Handy koppeln',
  pairingMessage: 'Öffne in Belfry „Codes“, dann „Browser Link“, und scanne diesen QR-Code.',
  pairingQrCode: 'QR-Code zum Koppeln',
  noSiteTitle: 'Öffne eine Anmeldeseite',
  noSiteMessage:
    'Wenn eine Website nach einem Zwei-Faktor-Code fragt, öffne dort diese Erweiterung.',
  readyMessage: 'Bestätige am Handy, und Belfry fügt den Code auf dieser Seite ein.',
  requestCode: 'Code vom Handy holen',
  waitingTitle: 'Schau auf dein Handy',
  waitingMessage: 'Öffne „Codes“ in Belfry und wähle den Code für {{name}}.',
  codeTitle: 'Hier ist dein Code',
  unrequestedMessage: 'Du hast ihn von deinem Handy gesendet.',
  noFieldMessage:
    'Belfry konnte ihn auf dieser Seite nicht einfügen. Kopiere ihn und füge ihn selbst ein.',
  originChangedMessage:
    'Der Tab hat die anfragende Seite verlassen, daher wurde nichts eingefügt. Prüfe vor dem Einfügen die Adresse.',
  filledTitle: 'Code eingefügt',
  filledMessage: 'Schließ die Anmeldung auf der Seite ab.',
  declinedTitle: 'Anfrage abgelehnt',
  declinedMessage: 'Sie wurde am Handy abgelehnt, daher wurde kein Code gesendet.',
  timeoutTitle: 'Keine Antwort vom Handy',
  timeoutMessage: 'Öffne Belfry am Handy, prüfe die Verbindung und frag noch einmal an.',
  throttledTitle: 'Einen Moment',
  throttledMessage:
    'Du hast gerade einen Code angefragt. Warte ein paar Sekunden bis zur nächsten Anfrage.',
  revokedTitle: 'Dieser Browser wurde entkoppelt',
  revokedMessage: 'Er bekommt keine Codes mehr, bis du ihn wieder mit deinem Handy koppelst.',
  inactiveTitle: 'Browser Link ist pausiert',
  inactiveMessage:
    'Dein aktueller Tarif umfasst diesen Browser nicht. Prüfe deinen Tarif in der Belfry-App.',
  offlineTitle: 'Keine Verbindung',
  offlineMessage:
    'Prüfe dein Internet und versuch es noch einmal. Dein Handy zeigt die Codes auch offline.',
  errorTitle: 'Etwas ist schiefgelaufen',
  errorMessage: 'Versuch es noch einmal oder tipp den Code vom Handy ab.',
};
