export const reminders = {
  deadline: 'Due: {{title}}',
  exam: 'Exam: {{title}}',
  mergedDeadlines: '{{causeCount}} deadlines coming up',
  merged: '{{causeCount}} things coming up',
  channels: {
    registration: 'Registration bot',
    reminders: 'Deadlines, exams and classes',
    updates: 'Changes and replies',
  },
  prompt: {
    title: 'Never miss a deadline',
    message: 'Belfry can remind you the day before something is due, and a week before an exam.',
    blocked: 'Notifications are off for Belfry, so it can’t remind you of deadlines and exams.',
    allow: 'Turn on reminders',
    dismiss: 'No thanks',
  },
  inexact: 'Reminders can arrive late unless Belfry may set alarms.',
  notAllowed: 'Reminders need notifications.',
  allow: 'Allow',
};
