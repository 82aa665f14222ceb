import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  deadline: 'Fällig: {{title}}',
  exam: 'Prüfung: {{title}}',
  mergedDeadlines: '{{causeCount}} Fristen stehen an',
  merged: '{{causeCount}} Termine stehen an',
  channels: {
    registration: 'Anmelde-Bot',
    reminders: 'Fristen, Prüfungen und Kurstermine',
    updates: 'Änderungen und Antworten',
  },
  prompt: {
    title: 'Keine Frist mehr verpassen',
    message: 'Belfry erinnert dich am Tag vor einer Frist und eine Woche vor einer Prüfung.',
    blocked: 'Mitteilungen sind für Belfry aus. So kann es dich nicht an Fristen erinnern.',
    allow: 'Erinnere mich',
    dismiss: 'Nein danke',
  },
  inexact: 'Erinnerungen können zu spät kommen, wenn Belfry keine Wecker stellen darf.',
  notAllowed: 'Erinnerungen brauchen Mitteilungen.',
  allow: 'Erlauben',
};
