import { screen, waitFor } from '@testing-library/react-native';

import { listUserDocuments } from '../../../test/support/backend';
import { getJanuaryTimes } from '../../../test/support/calendarData';
import {
  enterText,
  openLink,
  openTab,
  pickDateTime,
  pressButton,
  selectMenuItem,
  selectOption,
} from '../../../test/support/interactions';
import { closeApp, launchApp, launchSignedIn } from '../../../test/support/phone';
import { createPhoneAt, launchWithTimetable } from '../../../test/support/timetable';

const LECTURES = [12, 14].map((day) => ({
  seriesId: 'lectures',
  ...getJanuaryTimes(day, '10:15', '11:45'),
}));
const TUTORIAL = { title: 'Tutorial', ...getJanuaryTimes(13, '14:00', '15:00') };

describe('a manual weekly event', () => {
  let userId;

  /** Waits until the server has the series with `rooms`, in order of time. */
  function expectSyncedRooms(rooms) {
    return waitFor(async () => {
      const records = (await listUserDocuments('events', userId)).filter(({ deleted }) => !deleted);
      records.sort((first, second) => first.fields.startsAt - second.fields.startsAt);
      expect(records.map(({ fields }) => fields.room)).toEqual(rooms);
    });
  }

  beforeEach(async () => {
    ({ userId } = (await launchSignedIn({ phone: createPhoneAt() })).student);
    await openTab('Calendar');
    await pressButton('Add event');
    await enterText('Title', 'Lab');
    await enterText('Room', 'A');
    await pressButton(/Repeat/);
    await selectOption('Every week');
    await pickDateTime(/Until/, '2027-01-26');
    await pressButton('Save');
    await pressButton('Next week');
    await pressButton(/^Lab · Tue 19 Jan/);
  });

  it.each([
    ['Only this event', ['A', 'B', 'A']],
    ['This and later events', ['A', 'B', 'B']],
    ['All events in the series', ['B', 'B', 'B']],
  ])('is edited with the scope "%s"', async (scope, expectedRooms) => {
    await pressButton('Edit');
    await pressButton(/Change/);
    await selectOption(new RegExp(scope));
    await enterText('Room', 'B');
    await pressButton('Save');

    await expectSyncedRooms(expectedRooms);
  });

  it('is deleted from one occurrence onwards', async () => {
    await pressButton(/Delete event/);
    await pressButton(/This and later events/);

    await expectSyncedRooms(['A']);
  });

  it('comes back with Undo', async () => {
    await pressButton(/Delete event/);
    await pressButton(/All events in the series/);
    await screen.findByText('3 events deleted');

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^Lab · Tue 19 Jan/)).toBeOnTheScreen();
  });
});

describe('an imported timetable', () => {
  let phone;
  let student;

  const listWeekEvents = () => screen.queryAllByLabelText(/ Jan, \d\d:\d\d – /);
  const openLecture = () => pressButton(/^Linear Algebra · Tue 12 Jan/);

  beforeEach(async () => {
    ({ phone, student } = await launchWithTimetable({ events: [...LECTURES, TUTORIAL] }));
    await openTab('Calendar');
  });

  it('syncs an edit as an override', async () => {
    await openLecture();
    await pressButton('Edit');
    await enterText('Room', ' HS 1 ');
    await pressButton('Save');

    await waitFor(async () => {
      const records = await listUserDocuments('events', student.userId);
      expect(records.map(({ overrides }) => overrides)).toContainEqual({ room: 'HS 1' });
    });
  });

  it('shows the university’s room again after Reset', async () => {
    await openLecture();
    await pressButton('Edit');
    await enterText('Room', 'HS 1');
    await pressButton('Save');

    await pressButton('Reset');

    expect(await screen.findByText('HS 8')).toBeOnTheScreen();
  });

  it('warns that a new event overlaps a class', async () => {
    await pressButton('Add event');

    await pickDateTime(/Starts/, '09:30');

    expect(await screen.findByText('Overlaps Linear Algebra')).toBeOnTheScreen();
  });

  it.each([
    ['Only this event', 2],
    ['All events in the series', 1],
    ['The whole course', 0],
  ])('hides "%s" until it is restored', async (scope, visibleCount) => {
    await openLecture();
    await pressButton(/Hide from calendar/);
    await pressButton(new RegExp(scope));
    await screen.findByText('11 – 15 · Week 2');
    expect(listWeekEvents()).toHaveLength(visibleCount);

    await selectMenuItem('More', 'Hidden items');
    await pressButton('Restore Linear Algebra');
    await pressButton('Open calendar');

    await waitFor(() => expect(listWeekEvents()).toHaveLength(3));
  });

  it('keeps a note without an attendance state when the student leaves at once', async () => {
    await openLecture();

    await enterText('Notes', 'Ask about problem 3');
    await pressButton('Back');

    await waitFor(async () =>
      expect(await listUserDocuments('attendance', student.userId)).toMatchObject([
        { state: null, note: 'Ask about problem 3' },
      ]),
    );
  });

  it('takes an absence from the course’s allowance', async () => {
    await openLecture();

    await selectOption('Absent');

    expect(await screen.findByText('You can miss 1 more')).toBeOnTheScreen();
  });

  it('clears the attendance state on a second tap', async () => {
    await openLecture();
    await selectOption('Present');

    await selectOption('Present');

    expect(screen.getByRole('radio', { name: 'Present' })).not.toBeChecked();
  });

  it('shares an .ics file whose ids stay the same after an edit', async () => {
    await selectMenuItem('More', 'Export as .ics');
    await openLecture();
    await pressButton('Edit');
    await pickDateTime(/Starts/, '08:00');
    await pressButton('Save');
    await pressButton('Back');

    await selectMenuItem('More', 'Export as .ics');

    const [firstIds, secondIds] = phone.files.sharedFiles.map(({ text }) =>
      text.match(/^UID:.*/gm),
    );
    expect(new Set(firstIds).size).toBe(3);
    expect(secondIds).toEqual(firstIds);
  });

  it('explains a link to an event that no longer exists', async () => {
    await openLink(phone, 'belfry://events/unknown');

    expect(await screen.findByText('This event no longer exists')).toBeOnTheScreen();
  });
});

describe('a storage failure', () => {
  const TIMETABLE = { events: [getJanuaryTimes(12, '10:15', '11:45')] };

  it('is reported for a write, which Retry then stores', async () => {
    const { phone } = await launchWithTimetable(TIMETABLE);
    const multiSet = jest.spyOn(phone.keyValueStore, 'multiSet');
    multiSet.mockRejectedValue(new Error('Disk is full'));
    await openTab('Calendar');
    await selectOption('Month');
    await screen.findByText(/Belfry can’t save on this phone/);
    multiSet.mockRestore();

    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText(/Belfry can’t save on this phone/)).toBeNull());
  });

  it('is reported for a corrupt value, and the other events stay', async () => {
    const { student, phone } = await launchWithTimetable(TIMETABLE);
    await closeApp();
    await phone.setOnline(false);
    await phone.keyValueStore.multiSet([[`account/${student.userId}/events/2027-02`, '{"ver']]);

    await launchApp(phone);

    expect(await screen.findByText(/Some saved data was damaged/)).toBeOnTheScreen();
    expect(await screen.findByText('Linear Algebra')).toBeOnTheScreen();
  });

  it('shows the crash screen at a start, until Retry succeeds', async () => {
    const { phone } = await launchWithTimetable(TIMETABLE);
    await closeApp();
    // React logs an error that reaches a boundary.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest
      .spyOn(phone.keyValueStore, 'multiGet')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await launchApp(phone);
    await screen.findByText(/Belfry ran into a problem/);

    await pressButton('Retry');

    expect(await screen.findByText('Linear Algebra')).toBeOnTheScreen();
  });
});
