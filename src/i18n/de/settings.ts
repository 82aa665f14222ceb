import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  store: 'Tarif und Credits',
  name: {
    title: 'Dein Name',
    hint: 'Andere Studierende sehen ihn bei deinen Beiträgen. Frühere Beiträge behalten den alten Namen.',
  },
  preferences: 'Allgemein',
  language: 'Sprache',
  appearance: 'Darstellung',
  system: 'Wie am Handy',
  light: 'Hell',
  dark: 'Dunkel',
  manage: 'Verwalten',
  destinations: {
    Jobs: 'Anmelde-Bot',
    Courses: 'Kurse',
    HiddenItems: 'Ausgeblendet',
    BrowserLink: 'Browser Link',
    BlockedUsers: 'Blockierte Personen',
    Notifications: 'Letzte Neuigkeiten',
  },
  about: 'Über Belfry',
  version: 'Version',
  independence:
    'Belfry ist unabhängig von jeder Universität. Prüfe Termine und Anmeldungen im System deiner Uni.',
  notifications: {
    title: 'Mitteilungen',
    off: 'Aus',
    permission: {
      requestable: 'Belfry braucht deine Erlaubnis, um dir Mitteilungen zu senden.',
      blocked: 'Mitteilungen von Belfry sind in den Einstellungen deines Handys aus.',
    },
    reminders: 'Erinnerungen',
    updates: 'Neuigkeiten',
    delivery:
      'Erinnerungen kommen auch, wenn Belfry geschlossen ist. Neuigkeiten kommen, solange die App offen ist, oder beim nächsten Öffnen.',
    categories: {
      deadlines: { title: 'Fristen', detail: '24 und 3 Stunden vorher, nie nachts' },
      exams: { title: 'Prüfungen', detail: 'Eine Woche, einen Tag und eine Stunde vorher' },
      classes: { title: 'Kurstermine', detail: '15 Minuten vorher, mit Raum' },
      registration: { title: 'Anmelde-Bot', detail: 'Warnungen vor dem Versuch und das Ergebnis' },
      session: { title: 'Uni-Login', detail: 'Wenn du dich neu verbinden musst' },
      changes: { title: 'Stundenplan', detail: 'Neue Räume, Zeiten und Absagen' },
      replies: { title: 'Antworten', detail: 'In Themen, denen du folgst' },
    },
  },
  storedData: {
    title: 'Was wo gespeichert ist',
    nowhere: 'Nie gespeichert',
    phone: 'Nur auf diesem Handy',
    server: 'In deinem Belfry-Konto',
    shared: 'Für andere sichtbar',
  },
  licenses: {
    title: 'Lizenzen',
    content: 'Daten und Schriften',
    texts: 'Open-Source-Lizenzen',
    packages_one: '{{count}} Paket',
    packages_other: '{{count}} Pakete',
  },
  facts: {
    password: {
      title: 'Dein Uni-Passwort',
      detail: 'Du gibst es auf der Seite deiner Uni ein. Belfry liest es nicht.',
    },
    tracking: { title: 'Wie du die App nutzt', detail: 'Belfry hat weder Werbung noch Tracking.' },
    secrets: {
      title: 'Authenticator-Schlüssel',
      detail: 'Verschlüsselt. Sie verlassen das Handy nur in einem Backup, das du exportierst.',
    },
    sessions: {
      title: 'Uni-Sitzungen und Kalender-Links',
      detail: 'Verschlüsselt. Beim Abmelden werden sie entfernt.',
    },
    profile: {
      title: 'Profil und Käufe',
      detail: 'Name, E-Mail, Tarif und Credits. Die Konten liegen bei Google Firebase.',
    },
    studies: {
      title: 'Dein Studium',
      detail: 'Kurse, Termine, Aufgaben, Anwesenheit, Notizen und geplante Anmeldungen.',
    },
    serverSession: {
      title: 'Eine Sitzung für den Server-Modus',
      detail: 'Nur mit deiner Erlaubnis. Sie ist verschlüsselt und wird beim Widerruf gelöscht.',
    },
    browsers: {
      title: 'Gekoppelte Browser',
      detail: 'Ihre Namen und öffentlichen Schlüssel. Codes sind Ende-zu-Ende-verschlüsselt.',
    },
    posts: {
      title: 'Deine Beiträge',
      detail: 'Mitglieder einer Community sehen Name, Text und Anhänge, aber nicht deine E-Mail.',
    },
    deletedStudies: {
      title: 'Profil und Studium',
      detail: 'Termine, Aufgaben, Anwesenheit, Notizen und geplante Anmeldungen.',
    },
    deletedAccess: {
      title: 'Deine Verbindungen',
      detail: 'Uni-Sitzungen, Serverzugang und gekoppelte Browser.',
    },
    deletedPosts: {
      title: 'Deine Beiträge und Stimmen',
      detail: 'Antworten anderer bleiben lesbar.',
    },
    keptCodes: {
      title: 'Authenticator-Einträge',
      detail: 'Sie bleiben auf diesem Handy und funktionieren ohne Konto.',
    },
    keptEnrolments: {
      title: 'Dein Uni-Konto',
      detail: 'Bereits erfolgte Anmeldungen bleiben bestehen.',
    },
    holidays: {
      title: 'Feiertage',
      detail:
        'Erzeugt aus date-holidays von commenthol und Mitwirkenden, das auf Wikipedia beruht. Lizenz CC BY-SA 4.0: creativecommons.org/licenses/by-sa/4.0',
    },
    fonts: {
      title: 'IBM Plex Sans und Mono',
      detail: '© IBM Corp., unter der SIL Open Font License 1.1.',
    },
  },
  signOut: {
    action: 'Abmelden',
    title: 'Von Belfry abmelden?',
    message:
      'Kalender, Erinnerungen und Uni-Sitzungen werden von diesem Handy entfernt. Authenticator-Einträge bleiben.',
    unsynced_one: '{{count}} Änderung ist noch nicht synchronisiert und geht verloren.',
    unsynced_other: '{{count}} Änderungen sind noch nicht synchronisiert und gehen verloren.',
    drafts_one: '{{count}} Beitragsentwurf ist noch nicht gesendet und geht verloren.',
    drafts_other: '{{count}} Beitragsentwürfe sind noch nicht gesendet und gehen verloren.',
    jobDrafts_one: '{{count}} Entwurf für eine Anmeldung geht verloren.',
    jobDrafts_other: '{{count}} Entwürfe für Anmeldungen gehen verloren.',
    localJobs_one:
      'Eine Anmeldung im lokalen Modus braucht dieses Handy und läuft nicht, solange du abgemeldet bist.',
    localJobs_other:
      '{{count}} Anmeldungen im lokalen Modus brauchen dieses Handy und laufen nicht, solange du abgemeldet bist.',
    confirm: 'Jetzt abmelden',
    confirmAnyway: 'Trotzdem abmelden',
  },
  deletion: {
    title: 'Konto löschen',
    removed: 'Wird endgültig gelöscht',
    kept: 'Was bleibt',
    subscription: 'Ein Abo endet dadurch nicht. Kündige es im App-Store deines Handys.',
    openJobs_one: 'Deine geplante Anmeldung wird storniert.',
    openJobs_other: 'Deine {{count}} geplanten Anmeldungen werden storniert.',
    credits_one: 'Dein ungenutzter Credit verfällt.',
    credits_other: 'Deine {{count}} ungenutzten Credits verfallen.',
    confirmTitle: 'Bestätige, dass du es bist',
    confirmMessage:
      'Melde dich noch einmal an, um das Konto {{email}} zu löschen. Das lässt sich nicht rückgängig machen.',
    submit: 'Mein Konto löschen',
    submitWithPlatform: 'Anmelden und löschen',
    resetSent: 'Wir haben einen Link an {{email}} geschickt.',
    done: 'Dein Konto wurde gelöscht.',
  },
  configuration: {
    title: 'Dieser Build ist nicht eingerichtet',
    message:
      'Belfry wurde ohne die folgenden Einstellungen gebaut. Kopiere .env.example nach .env, trage sie ein und baue die App neu.',
  },
};
