export const attendance = {
  title: 'Attendance',
  states: { present: 'Present', absent: 'Absent', excused: 'Excused' },
  nothingMarked: 'Nothing marked yet',
  attended: '{{presentCount}} of {{markedCount}} attended',
  excused: '{{count}} excused',
  remaining_zero: 'You can’t miss any more',
  remaining_one: 'You can miss {{count}} more',
  remaining_other: 'You can miss {{count}} more',
  overAllowance_one: '{{count}} absence too many',
  overAllowance_other: '{{count}} absences too many',
  notes: 'Notes',
  notesPlaceholder: 'Only you can see your notes',
};
