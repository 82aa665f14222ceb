import type { registration as english } from '../en/registration';

export const registration: typeof english = {
  reasons: {
    registered: 'Angemeldet',
    already_registered: 'Bereits angemeldet',
    pre_registered: 'Vorangemeldet, Bestätigung steht aus',
    full: 'Keine Plätze',
    waiting_list: 'Keine Plätze, du stehst auf der Warteliste',
    not_eligible: 'Nicht zugelassen',
    not_open: 'Die Anmeldung war noch nicht offen',
    closed: 'Die Anmeldung war schon vorbei',
    target_missing: 'Wird nicht mehr angeboten',
    input_required: 'Das Portal braucht weitere Angaben',
    captcha: 'Das Portal hat ein CAPTCHA verlangt',
    session_expired: 'Uni-Sitzung abgelaufen',
    portal_unavailable: 'Portal nicht erreichbar',
    result_unknown: 'Ergebnis unbekannt',
    access_not_ready: 'Zugang nicht bereit',
    app_closed: 'App war geschlossen',
    no_network: 'Keine Internetverbindung',
  },
};
