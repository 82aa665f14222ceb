import { systemClock } from '@belfry/core/time/clock';
import { fireEvent, screen } from '@testing-library/react-native';

import { createStudent, writeRecord } from './backend';
import { parseJanuaryTime } from './courseworkViews';
import { openTab } from './interactions';
import { createPhone, launchSignedIn } from './phone';

/** A phone whose clock stands at 10:42 on Tuesday 12 January 2027 until `clock.nowMs` is set. */
export function createPhoneWithFixedClock() {
  const clock = {
    ...systemClock,
    nowMs: parseJanuaryTime('12T10:42'),
    getNowMs: () => clock.nowMs,
  };
  return createPhone({ clock });
}

/** Opens the Coursework tab. `createRecords(userId)` returns the student's records by collection. */
export async function launchCoursework(
  createRecords = () => ({}),
  phone = createPhoneWithFixedClock(),
) {
  const student = await createStudent();
  const records = createRecords(student.userId);
  for (const [name, collectionRecords] of Object.entries(records)) {
    const path = name === 'courses' ? `users/${student.userId}/courses` : name;
    await Promise.all(collectionRecords.map((record) => writeRecord(path, record)));
  }
  await launchSignedIn({ student, phone });
  await openTab('Coursework');
  return { student, phone, ...records };
}

export const findCheckbox = (name) => screen.findByRole('checkbox', { name });
export const queryCheckbox = (name) => screen.queryByRole('checkbox', { name });

export async function pressCheckbox(name) {
  await fireEvent.press(await findCheckbox(name));
}
