import type { home as english } from '../en/home';

export const home: typeof english = {
  settings: 'Einstellungen',
  now: 'Jetzt',
  next: 'Als Nächstes',
  timeLeft: 'noch {{duration}}',
  startsIn: 'in {{duration}}',
  freeDay: 'Heute hast du frei',
  dayOver: 'Fertig für heute',
  nextEvent: 'Weiter: {{day}}, {{time}}',
  nothingNext: 'Genieß die freie Zeit.',
  awaitingTimetable: 'Hier siehst du bald deinen nächsten Kurs samt Raum.',
  unreadNotifications_one: '{{count}} ungelesene Mitteilung',
  unreadNotifications_other: '{{count}} ungelesene Mitteilungen',
  upNext: 'Demnächst',
  calendar: 'Kalender',
  dueSoon: 'Fällig in 7 Tagen',
  changes: 'Änderungen',
  newRoom: 'Jetzt in {{room}}',
  showFewer: 'Weniger',
  nextExam: 'Nächste Prüfung',
};
