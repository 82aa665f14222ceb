import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  titleWithUnread: 'Mitteilungen, {{count}} ungelesen',
  unreadLabel: 'Ungelesen: {{label}}',
  markAllRead: 'Alle als gelesen markieren',
  empty: {
    title: 'Nichts Neues',
    message: 'Antworten, Planänderungen und Anmeldeergebnisse erscheinen hier.',
  },
  push: {
    job_result: '{{reason}}. Prüfe das Ergebnis im Anmeldesystem deiner Uni.',
    job_check_failed: '{{reason}}. Öffne Belfry, bevor die Anmeldung beginnt.',
    sessionExpired: 'Deine Uni-Sitzung ist abgelaufen. Verbinde dich neu, um aktuell zu bleiben.',
    changesTitle: 'Dein Plan hat sich geändert',
    changes_one: '{{count}} Termin oder Frist wurde geändert.',
    changes_other: '{{count}} Termine oder Fristen wurden geändert.',
    reply: 'Es gibt eine neue Antwort in einem Thema, dem du folgst.',
    codeRequest: 'Dieser Browser fragt nach einem Anmeldecode.',
  },
};
