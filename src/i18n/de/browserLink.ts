import type { browserLink as english } from '../en/browserLink';

export const browserLink: typeof english = {
  title: 'Browser Link',
  summary: {
    none: 'Codes direkt in Chrome einfügen',
    paired_one: '{{name}} ist gekoppelt',
    paired_other: '{{count}} Browser sind gekoppelt',
    inactive: 'Kein Browser ist aktiv',
  },
  gate: {
    title: 'Browser Link gibt es mit Lite oder Pro',
    message:
      'Bestätige am Handy, und der Code erscheint in Chrome auf deinem Computer. Ohne Abtippen und durchgehend verschlüsselt.',
    action: 'Tarife ansehen',
  },
  empty: {
    title: 'Nie mehr abtippen',
    message:
      'Füge Chrome auf deinem Computer die Belfry-Erweiterung hinzu, öffne sie und scanne ihren QR-Code.',
  },
  list: {
    title: 'Gekoppelte Browser',
    pairedAt: 'Gekoppelt: {{day}}',
    options: 'Optionen für {{name}}',
    planEnded: 'Dein Tarif ist abgelaufen',
    planEndedDetail: 'Deine Browser bleiben gekoppelt und funktionieren mit Lite oder Pro wieder.',
    limit_one: 'Dein Tarif umfasst einen Browser. Für einen anderen musst du zuerst entkoppeln.',
    limit_other:
      'Dein Tarif umfasst {{count}} Browser. Um einen anderen zu koppeln, entkopple zuerst einen.',
    offline: 'Du bist offline. Zum Koppeln und Senden brauchst du eine Verbindung.',
  },
  status: {
    active: 'Aktiv',
    inactive: 'Inaktiv',
    unverified: 'Neu koppeln',
  },
  help: {
    title: 'So funktioniert es',
    request: {
      title: 'In Chrome anfragen',
      message:
        'Öffne auf einer Anmeldeseite die Erweiterung und frag einen Code an. Wähle ihn dann am Handy aus.',
    },
    privacy: {
      title: 'Deine Schlüssel bleiben hier',
      message: 'Gesendet wird nur der aktuelle Code, verschlüsselt für genau diesen Browser.',
    },
    autofill: {
      title: 'Einfügen am Handy',
      message: 'Fragt ein Uni-Login in Belfry nach einem Code, genügt ein Tippen.',
    },
  },
  pair: {
    title: 'Browser koppeln',
    scanHint:
      'Öffne die Belfry-Erweiterung in Chrome auf deinem Computer und richte die Kamera auf ihren QR-Code.',
    unrelatedQrCode: 'Dieser QR-Code stammt nicht aus der Belfry-Erweiterung.',
    cameraDeniedTitle: 'Kein Kamerazugriff',
    cameraDenied: 'Belfry braucht die Kamera, um den QR-Code der Erweiterung zu scannen.',
    defaultName: 'Chrome auf {{platform}}',
    confirmTitle: 'Ist das dein Computer?',
    confirmMessage:
      'Kopple nur einen Browser, vor dem du sitzt, und nie einen QR-Code, den dir jemand geschickt hat.',
    name: 'Name des Browsers',
    invalidName: 'Gib einen Namen mit bis zu {{length}} Zeichen ein.',
    duplicateName: 'Ein anderer gekoppelter Browser heißt schon so.',
    submit: 'Diesen Browser koppeln',
  },
  revoke: {
    action: 'Entkoppeln',
    title: 'Diesen Browser entkoppeln?',
    message: '{{name}} bekommt dann keine Codes mehr. Du kannst ihn später neu koppeln.',
    confirm: 'Browser entkoppeln',
  },
  send: {
    action: 'An {{name}}',
    done: 'Gesendet. Öffne die Belfry-Erweiterung innerhalb einer Minute.',
  },
  request: {
    title: 'Code-Anfrage',
    asking: '{{name}} fragt nach einem Code',
    open: 'Öffnen',
    newSite: 'Erster Code für diese Seite. Prüfe die Adresse, bevor du wählst.',
    insecureSite: 'Die Verbindung zu dieser Seite ist nicht verschlüsselt.',
    decline: 'Ablehnen',
    sending: 'Wird gesendet …',
    sent: 'Code an {{name}} gesendet',
    offline: 'Die Anfrage erscheint hier, sobald Belfry wieder verbunden ist.',
    endedTitle: 'Diese Anfrage ist beendet',
  },
  refusals: {
    plan_required: 'Browser Link gibt es mit Lite oder Pro.',
    limit_reached: 'Dein Tarif umfasst keine weiteren Browser. Entkopple zuerst einen.',
    already_used:
      'Dieser QR-Code wurde schon verwendet. Öffne die Erweiterung und starte die Kopplung neu.',
    not_paired: 'Dieser Browser ist nicht mehr gekoppelt.',
    inactive: 'Dein aktueller Tarif umfasst diesen Browser nicht.',
    unverified:
      'An Browser, die mit einem anderen Handy oder vor dem Abmelden gekoppelt wurden, kann dieses Handy nichts senden. Entkopple sie und kopple sie neu.',
    request_ended:
      'Die Anfrage wurde beantwortet, abgebrochen oder ist abgelaufen. Frag in der Erweiterung neu an.',
  },
};
