import type { attendance as english } from '../en/attendance';

export const attendance: typeof english = {
  title: 'Anwesenheit',
  states: { present: 'Anwesend', absent: 'Gefehlt', excused: 'Entschuldigt' },
  nothingMarked: 'Noch nichts eingetragen',
  attended: '{{presentCount}} von {{markedCount}} besucht',
  excused: '{{count}} entschuldigt',
  remaining_zero: 'Du darfst nicht mehr fehlen',
  remaining_one: 'Du darfst noch einmal fehlen',
  remaining_other: 'Du darfst noch {{count}}-mal fehlen',
  overAllowance_one: '{{count}} Fehltermin zu viel',
  overAllowance_other: '{{count}} Fehltermine zu viel',
  notes: 'Notizen',
  notesPlaceholder: 'Nur du siehst deine Notizen',
};
