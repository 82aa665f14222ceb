import type { authenticator as english } from '../en/authenticator';

export const authenticator: typeof english = {
  title: 'Authenticator',
  subtitle: 'Nur auf diesem Handy',
  unnamed: 'Konto ohne Namen',
  empty: {
    title: 'Noch keine Codes',
    message:
      'Hier liegen die Zwei-Faktor-Codes für deine Uni und andere Konten. Sie funktionieren auch offline.',
    add: 'Ersten Code hinzufügen',
  },
  noMatch: {
    title: 'Keine passenden Codes',
    message: 'Versuch es mit dem Namen des Dienstes oder deinem Benutzernamen.',
  },
  list: {
    copied: 'Kopiert',
    copyHint: 'Kopiert den Code',
    next: 'Dann {{code}}',
    options: 'Optionen für {{name}}',
    damaged:
      'Dieser Code ist beschädigt. Stell ihn aus einem Backup wieder her oder richte ihn neu ein.',
  },
  lock: {
    prompt: 'Codes entsperren',
    title: 'Deine Codes sind gesperrt',
    message: 'Entsperre sie so, wie du dein Handy entsperrst.',
    failed: 'Dein Handy konnte dich nicht erkennen. Bitte versuch es noch einmal.',
    unavailable:
      'Der sichere Speicher deines Handys antwortet nicht. Es wurde nichts geändert. Versuch es noch einmal oder starte das Handy neu.',
    unlock: 'Entsperren',
  },
  noLock: {
    title: 'Dieses Handy hat keine Displaysperre',
    message:
      'Wer es in der Hand hat, sieht deine Codes. Richte in den Einstellungen eine Sperre ein.',
  },
  missingKey: {
    title: 'Deine Codes lassen sich nicht öffnen',
    message:
      'Der Schlüssel dafür fehlt auf diesem Handy. Das kann nach einem Handywechsel passieren. Fang neu an und spiel dann dein Backup ein oder richte sie neu ein.',
    affected: 'Betroffene Konten',
    reset: 'Neu anfangen',
    resetTitle: 'Unlesbare Codes löschen?',
    resetMessage:
      'Notiere dir vorher die betroffenen Konten. Gespeicherte Backups funktionieren weiterhin.',
  },
  add: {
    title: 'Neuer Code',
    scan: 'QR-Code scannen',
    type: 'Schlüssel eingeben',
    scanHint:
      'Richte die Kamera auf den QR-Code der Zwei-Faktor-Einrichtung oder auf einen Export aus Google Authenticator.',
    pickImage: 'Screenshot auswählen',
    noQrCode: 'Auf diesem Bild ist kein lesbarer QR-Code.',
    unrelatedQrCode: 'Dieser QR-Code gehört zu keiner Zwei-Faktor-Einrichtung.',
    cameraDenied: 'Kein Kamerazugriff. Gib stattdessen den Schlüssel ein.',
    allowCamera: 'Erlauben',
    invalidLink: 'Dieser Link lässt sich nicht hinzufügen',
    submit_one: 'Code hinzufügen',
    submit_other: '{{count}} Codes hinzufügen',
    done_one: 'Code hinzugefügt',
    done_other: '{{count}} Codes hinzugefügt',
  },
  review: {
    new: 'Bereit zum Hinzufügen',
    duplicates: 'Schon auf diesem Handy',
    skipped: 'Nicht übertragbar',
    skippedHint:
      'Belfry unterstützt diese Art von Code nicht. Behalte diese Konten in deiner alten App.',
    batch: 'QR-Code {{number}} von {{total}} dieses Exports',
    scanNext: 'Gespeichert. Scanne jetzt QR-Code {{number}} von {{total}}.',
  },
  fields: {
    issuer: 'Dienst',
    issuerExample: 'Zum Beispiel Uni-Login',
    label: 'Konto (optional)',
    labelExample: 'Benutzername oder E-Mail',
    secret: 'Einrichtungsschlüssel',
    secretHint: 'Er steht meist unter dem QR-Code. Leerzeichen und Großschreibung sind egal.',
    advanced: 'Erweiterte Optionen',
    advancedHint: 'Ändere diese Werte nur, wenn der Dienst es verlangt.',
    algorithm: 'Algorithmus',
    digits: 'Stellen',
    period: 'Sekunden pro Code',
    passphrase: 'Passphrase',
  },
  errors: {
    'missing-name': 'Gib einen Namen ein, damit du den Code wiederfindest.',
    'missing-secret': 'Der Einrichtungsschlüssel fehlt.',
    'invalid-secret':
      'Ein Schlüssel hat mindestens 10 Zeichen: nur die Buchstaben A bis Z und die Ziffern 2 bis 7.',
    'invalid-period': 'Ein Code muss 1 bis 3600 ganze Sekunden gelten.',
    'invalid-export': 'Dieser Export ist unvollständig. Erstelle ihn in Google Authenticator neu.',
    'unsupported-type': 'Belfry unterstützt nur zeitbasierte Codes (TOTP).',
    'unsupported-digits': 'Belfry unterstützt nur Codes mit 6 oder 8 Stellen.',
    'unsupported-algorithm': 'Belfry unterstützt nur SHA1, SHA256 und SHA512.',
    duplicate: 'Dieser Code ist schon auf diesem Handy.',
  },
  edit: {
    title: 'Code bearbeiten',
    linkedHosts: 'Vorgeschlagen auf diesen Seiten',
    unlink: 'Auf {{host}} nicht mehr vorschlagen',
    details: 'Details',
    missing: 'Dieser Code ist nicht mehr auf diesem Handy.',
  },
  deletion: {
    title: 'Diesen Code löschen?',
    message:
      'Ohne ihn kommst du vielleicht nicht mehr in {{name}}. Schalte dort zuerst die Zwei-Faktor-Anmeldung aus oder behalte ein Backup.',
    confirm: 'Code löschen',
    done: 'Code gelöscht',
  },
  offer: {
    title: 'Sperr dich nicht aus',
    message: 'Geht dieses Handy verloren, bringt nur ein Backup deine Codes zurück.',
    accept: 'Jetzt sichern',
    dismiss: 'Nicht jetzt',
  },
  export: {
    title: 'Codes sichern',
    intro:
      'Deine Codes kommen in eine verschlüsselte Datei. Mit ihr und deiner Passphrase stellst du sie auf jedem Handy wieder her.',
    lengthHint: 'Nimm mindestens {{length}} Zeichen, am besten vier zufällige Wörter.',
    confirmation: 'Passphrase wiederholen',
    mismatch: 'Die beiden Passphrasen stimmen nicht überein.',
    warning:
      'Belfry kann die Passphrase nicht zurücksetzen. Ohne sie lässt sich das Backup nicht öffnen.',
    submit: 'Backup erstellen',
    running: 'Wird verschlüsselt …',
    readyTitle: 'Dein Backup ist bereit',
    ready_one: 'Es enthält {{count}} Code. Speichere es außerhalb dieses Handys.',
    ready_other: 'Es enthält {{count}} Codes. Speichere es außerhalb dieses Handys.',
    skipped_one: '{{count}} beschädigter Code fehlt darin. Behalte deine älteren Backups.',
    skipped_other: '{{count}} beschädigte Codes fehlen darin. Behalte deine älteren Backups.',
    save: 'Datei speichern',
    confirmSaved: 'Ist gespeichert',
  },
  import: {
    title: 'Backup einspielen',
    introTitle: 'Hol deine Codes zurück',
    intro:
      'Wähle die Backup-Datei, die du aus Belfry gespeichert hast. Codes auf diesem Handy bleiben, wie sie sind.',
    pick: 'Datei auswählen',
    pickOther: 'Andere Datei auswählen',
    errorTitle: 'Diese Datei passt nicht',
    'not-a-backup':
      '{{name}} ist kein Belfry-Backup. Such nach einem Namen, der mit „belfry-codes“ beginnt.',
    damaged:
      '{{name}} ist unvollständig oder beschädigt. Lade die Datei neu herunter oder nimm eine andere Kopie.',
    'newer-version':
      '{{name}} stammt aus einer neueren Belfry-Version. Aktualisiere zuerst die App.',
    passphraseHint: 'Gib die Passphrase ein, die du für dieses Backup gewählt hast.',
    wrongPassphrase: 'Diese Passphrase öffnet das Backup nicht.',
    submit: 'Codes wiederherstellen',
    running: 'Wird entschlüsselt …',
    nothingNew: 'Alle Codes aus diesem Backup sind schon auf diesem Handy.',
  },
  picker: {
    linked: 'Auf dieser Seite verwendet',
    others: 'Andere Codes',
    all: 'Wähle einen Code',
    omitted_one: '{{count}} weiteren Code findest du über die Suche.',
    omitted_other: '{{count}} weitere Codes findest du über die Suche.',
  },
  autofill: {
    fillEntry: 'Einfügen: {{name}}',
    chooseOther: 'Anderen Code wählen',
    fill: {
      title: 'Code einfügen',
      hint: 'Belfry merkt sich deine Wahl für {{host}}.',
    },
    copy: {
      title: 'Code kopieren',
      hint: 'Kopiere einen Code und füge ihn auf {{host}} ein. Mit Lite oder Pro genügt ein Tippen.',
    },
    copied: 'Kopiert. Füge ihn ins Codefeld ein.',
  },
};
