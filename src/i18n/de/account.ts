import type { account as english } from '../en/account';

export const account: typeof english = {
  defaultName: 'Mitglied',
  name: 'Name',
  nameHint: 'Andere Studierende sehen ihn bei deinen Beiträgen.',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Verwende mindestens {{min}} Zeichen.',
  continueWith: {
    apple: 'Mit Apple fortfahren',
    google: 'Mit Google fortfahren',
    email: 'Mit E-Mail fortfahren',
  },
  welcome: {
    title: 'Dein Uni-Tag, immer pünktlich.',
    subtitle:
      'Stundenplan, Fristen und Anmeldecodes in einer App. Und wenn die Anmeldung öffnet, ist Belfry schon da.',
    authenticator: 'Authenticator ohne Konto verwenden',
    exampleClass: 'Lineare Algebra',
    exampleRoom: 'HS 8 · Vorlesung',
    exampleResult: 'Für Gruppe 4 angemeldet',
    exampleResultDetail: 'Datenbanken · 08:00:00',
  },
  signIn: {
    title: 'Willkommen bei Belfry',
    subtitle: 'Melde dich mit deinem Belfry-Konto an oder erstelle eines. Danach folgt deine Uni.',
    submit: 'Anmelden',
    createAccount: 'Neues Konto erstellen',
    forgotPassword: 'Passwort vergessen?',
  },
  signUp: {
    title: 'Erstelle dein Konto',
    subtitle: 'Belfry gehört zu keiner Uni. Verwende deshalb nicht dein Uni-Passwort.',
    submit: 'Konto erstellen',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    subtitle: 'Wir senden dir einen Link, mit dem du ein neues wählst.',
    submit: 'Link senden',
    sentTitle: 'Sieh in dein Postfach',
    sentMessage: 'Wenn es zu {{email}} ein Belfry-Konto gibt, ist ein Link unterwegs.',
    backToSignIn: 'Zurück zur Anmeldung',
  },
  errors: {
    wrongPassword: 'E-Mail oder Passwort ist falsch.',
    otherAccount: 'Das ist ein anderes Konto. Verwende das, mit dem du angemeldet bist.',
    invalidEmail: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    emailInUse: 'Zu dieser E-Mail gibt es schon ein Konto. Melde dich so an wie zuvor.',
    tooManyAttempts: 'Zu viele Versuche. Warte ein paar Minuten oder setze dein Passwort zurück.',
    disabled: 'Dieses Konto ist nicht mehr verfügbar.',
    nameRequired: 'Gib deinen Namen ein.',
    nameTooLong: 'Verwende höchstens {{max}} Zeichen.',
    passwordRequired: 'Gib dein Passwort ein.',
  },
};
