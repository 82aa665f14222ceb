import type { Language } from '@belfry/core/model/primitives';

const GERMAN = {
  kinds: { course: 'Lehrveranstaltung', group: 'Gruppe', exam: 'Prüfung' },
  register: 'Anmelden',
  preRegister: 'Voranmeldung',
  deregister: 'Abmelden',
  cancel: 'Abbrechen',
  allExams: 'Alle Prüfungen anzeigen',
  participants: 'Teilnehmende',
  waitingList: 'Warteliste',
  unlimited: 'unbegrenzt',
  opens: 'Beginn der Anmeldung',
  closes: 'Ende der Anmeldung',
  deregistrationEnds: 'Ende der Online-Abmeldung',
  statuses: {
    notOpen: 'Anmeldung ab',
    open: 'Anmeldung möglich',
    registered: 'angemeldet',
    notPossible: 'Anmeldung nicht möglich',
    closed: 'Anmeldung vorbei',
  },
  alreadyRegistered: 'Ist bereits Gruppenmitglied',
  deregistered: 'Sie wurden erfolgreich abgemeldet.',
  results: {
    registered: (subject: string): string => `Sie wurden erfolgreich zur ${subject} angemeldet.`,
    pre_registered: (subject: string): string =>
      `Ihr Anmeldewunsch zur ${subject} wurde erfasst. Erst nach Bestätigung durch die Leitung ist die Anmeldung gültig.`,
    waiting_list: (subject: string): string =>
      `Ihr Anmeldewunsch zur ${subject} wurde erfasst, es sind jedoch keine regulären Plätze mehr frei. Sie wurden in die Warteliste der Gruppe aufgenommen.`,
  },
};

const ENGLISH: typeof GERMAN = {
  kinds: { course: 'course', group: 'group', exam: 'exam' },
  register: 'Register',
  preRegister: 'Preregistration',
  deregister: 'Deregistration',
  cancel: 'Cancel',
  allExams: 'Show all exams',
  participants: 'Participants',
  waitingList: 'Waiting list',
  unlimited: 'unlimited',
  opens: 'Application begin',
  closes: 'Application end',
  deregistrationEnds: 'End of online deregistration',
  statuses: {
    notOpen: 'application starts with',
    open: 'application possible',
    registered: 'registered',
    notPossible: 'application not possible',
    closed: 'application over',
  },
  alreadyRegistered: 'Already group member',
  deregistered: 'You successfully deregistered.',
  results: {
    registered: (subject) => `You successfully registered for ${subject}.`,
    pre_registered: (subject) =>
      `Your registration request for ${subject} has been recorded. Your registration needs to be confirmed by the lecturer.`,
    waiting_list: (subject) =>
      `Your registration request for ${subject} has been recorded, but there are no regular places left. You have been put on the waiting list.`,
  },
};

export const WORDING: Record<Language, typeof GERMAN> = { de: GERMAN, en: ENGLISH };
