import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  title: 'Store',
  balance: 'Dein Guthaben',
  plansTitle: 'Tarife',
  plans: { free: 'Free', lite: 'Lite', pro: 'Pro' },
  status: {
    plan: 'Tarif {{name}}',
    until: '{{name}} bis {{date}}',
    ended: 'Tarif Free · {{name}} endete am {{date}}',
  },
  currentPlan: 'Dein Tarif',
  pricePer: {
    month: '{{price}} / Monat',
    halfYear: '{{price}} / 6 Monate',
    year: '{{price}} / Jahr',
  },
  features: {
    studies: 'Kalender, Aufgaben und Diskussionen',
    authenticator: 'Authenticator, Erinnerungen und Widgets',
    credits: '{{credits}} Credits sofort und bei jeder Verlängerung',
    browsers_one: 'Browser Link für {{count}} Browser',
    browsers_other: 'Browser Link für {{count}} Browser',
    autofill: 'Codes im Belfry-Browser ausfüllen',
  },
  subscribe: '{{name}} abonnieren',
  purchasing: 'Kauf läuft …',
  renewalTerms:
    'Abos verlängern sich automatisch, bis du kündigst. Ändern oder kündigen kannst du im App-Store deines Handys unter „Abos“, spätestens 24 Stunden vor der Verlängerung.',
  packs: {
    title: 'Credits für Anmeldungen',
    buy: '{{name}} für {{price}} kaufen',
    jobs_one: 'Für {{count}} Anmeldung',
    jobs_other: 'Für {{count}} Anmeldungen',
    terms:
      'Credits verfallen nicht. Du bekommst den Credit zurück, wenn du rechtzeitig stornierst oder der Versuch ohne dein Zutun scheitert. Ein Platz ist nie garantiert.',
  },
  restore: 'Käufe wiederherstellen',
  dismiss: 'OK',
  outcomes: {
    purchased: { message: 'Kauf abgeschlossen', detail: 'Danke! Alles ist in deinem Konto.' },
    cancelled: { message: 'Kauf abgebrochen', detail: 'Dir wurde nichts berechnet.' },
    failed: {
      message: 'Der Kauf hat nicht geklappt',
      detail: 'Prüfe deine Zahlungsmethode im App-Store und versuch es noch einmal.',
    },
    pending: {
      message: 'Die Zahlung steht noch aus',
      detail: 'Dein Kauf wird gutgeschrieben, sobald der App-Store ihn bestätigt.',
    },
    undelivered: {
      message: 'Bezahlt, aber noch nicht gutgeschrieben',
      detail: 'Kauf nicht noch einmal. Belfry holt das nach, sobald du die App online öffnest.',
    },
    restored: { message: 'Käufe wiederhergestellt', detail: 'Tarif und Credits sind aktuell.' },
    nothing_to_restore: {
      message: 'Nichts wiederherzustellen',
      detail:
        'Dieses App-Store-Konto hat kein aktives Abo. Credits bleiben in deinem Belfry-Konto.',
    },
    other_account: {
      message: 'Mit einem anderen Belfry-Konto gekauft',
      detail: 'Melde dich mit diesem Konto an, um den Kauf zu nutzen.',
    },
    not_verified: {
      message: 'Der App-Store hat den Kauf nicht bestätigt',
      detail: 'Falls du bezahlt hast, tippe in ein paar Minuten auf „Käufe wiederherstellen“.',
    },
  },
  unavailable: {
    title: 'Käufe sind nicht verfügbar',
    message:
      'In dieser Version von Belfry kannst du keine Abos oder Credits kaufen. Was du schon hast, bleibt nutzbar.',
  },
  history: {
    open: 'Verlauf',
    title: 'Credit-Verlauf',
    emptyTitle: 'Noch keine Credits',
    emptyMessage: 'Hier siehst du, welche Credits du kaufst, einsetzt oder zurückbekommst.',
    backToStore: 'Zurück zum Store',
    reasons: {
      purchase: 'Credits gutgeschrieben',
      job_reserve: 'Anmeldung geplant',
      job_refund: 'Credit erstattet',
    },
  },
};
