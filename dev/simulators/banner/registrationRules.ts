import type { BannerSettings } from './settings';
import type { BannerState, RowError, ScheduleRow, Section, Student } from './state';

interface RowUpdate {
  row: ScheduleRow;
  action: string;
}

function findCapacityError(section: Section, { messageTypes }: BannerSettings): RowError | null {
  // Free seats are held for the waiting list while anyone is on it.
  if (section.freeSeatCount > 0 && section.waitCount === 0) return null;
  return section.waitCount < section.waitCapacity
    ? {
        messageType: messageTypes.waitlist,
        message: 'This section is closed, but has a waitlist. [WAIT1]',
      }
    : { messageType: 'CLOS', message: 'Closed Section ' };
}

function hasTimeConflict({ meeting: first }: Section, { meeting: second }: Section): boolean {
  if (!first || !second) return false;
  const sharesWeekday = [...first.weekdays].some((weekday) => second.weekdays.includes(weekday));
  return sharesWeekday && first.beginTime < second.endTime && second.beginTime < first.endTime;
}

function listErrors(section: Section, schedule: Section[], settings: BannerSettings): RowError[] {
  const { messageTypes } = settings;
  const duplicate = schedule.find(
    ({ subject, courseNumber, scheduleType }) =>
      subject === section.subject &&
      courseNumber === section.courseNumber &&
      scheduleType === section.scheduleType,
  );
  const conflict = schedule.find((other) => hasTimeConflict(section, other));
  const capacityError = findCapacityError(section, settings);
  const errors = capacityError ? [capacityError] : [];
  if (duplicate) {
    errors.push({ messageType: 'DUPL', message: `Duplicate Course with Section ${duplicate.crn}` });
  }
  if (conflict) {
    errors.push({
      messageType: messageTypes.timeConflict,
      message: `Time conflict with CRN ${conflict.crn}`,
    });
  }
  if (section.hasPrerequisite) {
    errors.push({ messageType: messageTypes.prerequisite, message: 'Prereq not met' });
  }
  return errors;
}

/** Linked sections are accepted only together. */
function registerRows(student: Student, rows: ScheduleRow[], settings: BannerSettings): void {
  const schedule = student.rows.filter((row) => row.status === 'R').map((row) => row.section);
  for (const row of rows) {
    const termSchedule = schedule.filter((section) => section.term === row.section.term);
    row.errors = listErrors(row.section, termSchedule, settings);
    if (row.errors.length === 0) schedule.push(row.section);
  }
  for (const row of rows) {
    const { section, errors } = row;
    if (section.linkedCrn !== null && !schedule.some(({ crn }) => crn === section.linkedCrn)) {
      errors.push({ messageType: settings.messageTypes.link, message: 'Link Error' });
    }
    row.status = errors.length === 0 ? 'R' : 'F';
    if (row.status === 'R') {
      section.freeSeatCount--;
      section.registeredUsernames.push(student.username);
    }
  }
}

function dropRow(state: BannerState, student: Student, row: ScheduleRow): void {
  const { section } = row;
  if (row.status === 'L') section.waitCount--;
  else section.freeSeatCount++;
  section.registeredUsernames = section.registeredUsernames.filter(
    (name) => name !== student.username,
  );
  row.status = 'D';
  state.deregistrationCount++;
}

function joinWaitlist(row: ScheduleRow): void {
  if (row.section.waitCount >= row.section.waitCapacity) return;
  row.section.waitCount++;
  row.status = 'L';
  row.errors = [];
}

export function applyUpdates(state: BannerState, student: Student, updates: RowUpdate[]): void {
  const rowsToRegister: ScheduleRow[] = [];
  for (const { row, action } of updates) {
    if (row.status === 'R' || row.status === 'L') {
      if (action === 'DW') dropRow(state, student, row);
    } else if (action === 'RW') {
      rowsToRegister.push(row);
    } else if (action === 'WL') {
      joinWaitlist(row);
    } else if (action === 'internal-remove') {
      student.rows = student.rows.filter((other) => other !== row);
    }
  }
  registerRows(student, rowsToRegister, state.settings);
}
