import { fireEvent, screen } from '@testing-library/react-native';
import { updateCurrentUser } from 'firebase/auth';
import { StyleSheet } from 'react-native';

import { FEED_PATH } from '../../dev/simulators/tiss/feed';
import { writeDocument } from '../../test/support/backend';
import { getJanuaryTimes } from '../../test/support/calendarData';
import { openLink, openTab, pressButton, selectOption } from '../../test/support/interactions';
import { closeApp, launchApp } from '../../test/support/phone';
import { createPhoneAt, launchWithTimetable } from '../../test/support/timetable';
import {
  connectUniversity,
  launchOnboarding,
  startUniversity,
} from '../../test/support/university';

const LECTURE = getJanuaryTimes(12, '10:15', '11:45');
const PROBLEM_SET = { title: 'Problem set 9', dueAt: Date.parse('2027-01-14T18:00+01:00') };

describe('Home', () => {
  it('shows the time left in the current class', async () => {
    await launchWithTimetable({ events: [LECTURE] });

    expect(screen.getByText('1 h 3 min left')).toBeOnTheScreen();
  });

  it('names a free day and the next class', async () => {
    await launchWithTimetable({ events: [getJanuaryTimes(14, '10:15', '11:45')] });

    expect(await screen.findByText('No classes today')).toBeOnTheScreen();
    expect(screen.getByText('Next: Thu 14 Jan, 10:15')).toBeOnTheScreen();
  });

  it('does not call the day free when the timetable failed to import', async () => {
    const { simulators, institution } = await startUniversity();
    await writeDocument(`institutions/${institution.id}`, { portals: [simulators.tiss.portal] });
    simulators.tiss.faults.push({
      matchesRequest: ({ url }) => url.pathname === FEED_PATH,
      response: { status: 503 },
    });
    await launchOnboarding();

    await connectUniversity(institution);

    expect(await screen.findByText('Your timetable didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText('No classes today')).toBeNull();
  });

  it('leads to a notification that was sent while the app was closed', async () => {
    const { student, phone } = await launchWithTimetable({ events: [LECTURE] });
    await closeApp();
    await writeDocument(`users/${student.userId}/notifications/changes`, {
      payload: { type: 'import_changes', id: 'changes', changeCount: 2 },
      sentAt: LECTURE.startsAt,
      read: false,
    });
    await launchApp(phone);

    await pressButton(/1 unread notification/);

    expect(await screen.findByRole('button', { name: /^Unread: / })).toBeOnTheScreen();
  });

  it('counts the days to the next exam', async () => {
    const exam = { kind: 'exam', ...getJanuaryTimes(15, '09:00', '11:00') };
    await launchWithTimetable({ events: [exam] });

    expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
  });

  it('leads from a room change to the event with its old room', async () => {
    const change = {
      kind: 'room',
      detectedAt: 0,
      previousRoom: 'HS 2',
      previousStartsAt: LECTURE.startsAt,
    };
    await launchWithTimetable({ events: [{ ...LECTURE, change }] });

    await pressButton(/Today, 10:15 · Now in HS 8/);

    expect(await screen.findByText('Moved from HS 2')).toBeOnTheScreen();
  });
});

describe('Calendar', () => {
  async function openCalendar(timetable = { events: [LECTURE] }) {
    const app = await launchWithTimetable(timetable);
    await openTab('Calendar');
    return app;
  }

  it('moves to the next week without a swipe', async () => {
    await openCalendar();

    await pressButton('Next week');

    expect(await screen.findByText('18 – 22 · Week 3')).toBeOnTheScreen();
  });

  it('returns to the current week with Today', async () => {
    await openCalendar();
    await pressButton('Previous week');

    await pressButton('Today');

    expect(await screen.findByText('11 – 15 · Week 2')).toBeOnTheScreen();
  });

  it('shows the current week for a link with an invalid date', async () => {
    const { phone } = await launchWithTimetable({ events: [LECTURE] });

    await openLink(phone, 'belfry://calendar?date=2027-02-31');

    expect(await screen.findByText('11 – 15 · Week 2')).toBeOnTheScreen();
  });

  it('shows a public holiday of the university’s country in the month', async () => {
    await openCalendar();
    await selectOption('Month');

    await pressButton(/^Wednesday 6 January/);

    expect(await screen.findByText('Epiphany')).toBeOnTheScreen();
  });

  it('opens a day’s deadlines from the week', async () => {
    await openCalendar({ events: [LECTURE], coursework: [PROBLEM_SET] });

    await pressButton('1 due');

    expect(await screen.findByText('Due 18:00')).toBeOnTheScreen();
  });

  it('labels a cancelled class and strikes it through', async () => {
    const cancelled = {
      title: 'Tutorial',
      cancelled: true,
      ...getJanuaryTimes(12, '13:00', '14:00'),
    };
    await openCalendar({ events: [LECTURE, cancelled] });

    await selectOption('Day');

    expect(await screen.findByText('Tutorial')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('counts a cancelled class as free time', async () => {
    const cancelled = { cancelled: true, ...getJanuaryTimes(12, '12:00', '13:00') };
    await openCalendar({ events: [LECTURE, cancelled, getJanuaryTimes(12, '13:00', '14:00')] });

    await selectOption('Day');

    expect(await screen.findByText('Free for 1 h 15 min')).toBeOnTheScreen();
  });

  it('prefills the form from a tapped empty slot', async () => {
    await openCalendar();

    await fireEvent.press(
      await screen.findByTestId('slot-2027-01-14-15', { includeHiddenElements: true }),
    );

    expect(await screen.findByRole('button', { name: /Date/ })).toHaveTextContent(/Thu 14 Jan/);
    expect(screen.getByRole('button', { name: /Starts/ })).toHaveTextContent(/15:00/);
  });
});

describe('with the phone in New York and the university in Vienna', () => {
  beforeEach(async () => {
    const phone = createPhoneAt();
    phone.locale.setState({ timeZone: 'America/New_York' });
    await launchWithTimetable({ events: [getJanuaryTimes(12, '10:42', '11:45')], phone });
  });

  it('labels Home’s times as campus time', async () => {
    expect(
      await screen.findByText('Shown in Vienna time. It’s 10:42 there now.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('10:42 – 11:45')).toBeOnTheScreen();
  });

  it('adds the local time to Event Detail', async () => {
    await pressButton(/Linear Algebra/);

    expect(await screen.findByText(/04:42 – 05:45 your time/)).toBeOnTheScreen();
  });

  it('draws the current-time line at the top of a class that starts now', async () => {
    await openTab('Calendar');

    const block = await screen.findByLabelText(/^Linear Algebra · Tue 12 Jan, 10:42/);

    const getTop = (element) => StyleSheet.flatten(element.props.style).top;
    expect(getTop(block) - getTop(screen.getByTestId('current-time'))).toBeCloseTo(1);
  });
});

describe('after a cold start without a network', () => {
  beforeEach(async () => {
    const { phone } = await launchWithTimetable({ events: [LECTURE], coursework: [PROBLEM_SET] });
    await screen.findByText('Problem set 9');
    await closeApp();
    // A new Firebase client has no cached documents. On a phone it restores its user from storage.
    const offlinePhone = { ...createPhoneAt(), keyValueStore: phone.keyValueStore };
    await offlinePhone.setOnline(false);
    await updateCurrentUser(offlinePhone.firebase.auth, phone.firebase.auth.currentUser);
    await launchApp(offlinePhone);
  });

  it('shows the class and the deadline on Home', async () => {
    expect(await screen.findByText('1 h 3 min left')).toBeOnTheScreen();
    expect(screen.getByText('Problem set 9')).toBeOnTheScreen();
  });

  it('shows the week', async () => {
    await openTab('Calendar');

    expect(await screen.findByLabelText(/^Linear Algebra · Tue 12 Jan/)).toBeOnTheScreen();
  });

  it('shows the age of the imported event', async () => {
    await pressButton(/Now/);

    expect(await screen.findByText('Imported 3 days ago')).toBeOnTheScreen();
  });
});
