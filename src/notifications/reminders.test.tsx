import { DAY_MS } from '@belfry/core/time/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { createCourseworkRecord, createEventRecord } from '../../dev/seed/records';
import { writeDocument, writeRecord } from '../../test/support/backend';
import {
  createPhoneWithFixedClock,
  findCheckbox,
  launchCoursework,
  pressCheckbox,
} from '../../test/support/courseworkApp';
import { parseJanuaryTime } from '../../test/support/courseworkViews';
import { openLink, openTab, pressButton } from '../../test/support/interactions';
import { restartApp } from '../../test/support/phone';

function createDeadlineRecords(userId) {
  const fields = { title: 'Essay', dueAt: parseJanuaryTime('15T18:00') };
  return { coursework: [createCourseworkRecord(userId, fields)] };
}

function createExamRecords(userId) {
  const fields = { kind: 'exam', startsAt: parseJanuaryTime('15T09:00') };
  return { events: [createEventRecord(userId, fields)] };
}

function waitForReminders(phone, expectedCount) {
  return waitFor(async () => {
    const reminders = await phone.localNotifications.listScheduled();
    expect(reminders).toHaveLength(expectedCount);
    return reminders;
  });
}

describe('reminders', () => {
  it('opens the item on a tap', async () => {
    const { phone } = await launchCoursework(createDeadlineRecords);
    const [reminder] = await waitForReminders(phone, 2);

    await openLink(phone, reminder.link);

    expect(await screen.findByRole('heading', { name: 'Essay' })).toBeVisible();
  });

  it('removes the scheduled and the delivered reminder of a ticked item', async () => {
    const { phone } = await launchCoursework(createDeadlineRecords);
    const [reminder] = await waitForReminders(phone, 2);
    phone.localNotifications.deliverScheduled(reminder.id);

    await pressCheckbox('Essay');

    await waitForReminders(phone, 0);
    expect(await phone.localNotifications.listDeliveredIds()).toEqual([]);
  });

  it('moves with the date of an exam', async () => {
    const {
      phone,
      events: [exam],
    } = await launchCoursework(createExamRecords);
    await waitForReminders(phone, 2);
    const times = { startsAt: parseJanuaryTime('18T09:00'), endsAt: parseJanuaryTime('18T11:00') };

    await writeRecord('events', { ...exam, fields: { ...exam.fields, ...times } });

    await waitFor(async () =>
      expect(await phone.localNotifications.listScheduled()).toMatchObject([
        { firesAt: parseJanuaryTime('17T18:00') },
        { firesAt: parseJanuaryTime('18T08:00') },
      ]),
    );
  });

  it("obeys a change of the profile's preferences", async () => {
    const { phone, student } = await launchCoursework(createDeadlineRecords);
    await waitForReminders(phone, 2);

    await writeDocument(`users/${student.userId}`, {
      preferences: { notifications: { deadlines: false } },
    });

    expect(await waitForReminders(phone, 0)).toEqual([]);
  });

  it('refills the schedule on return to the foreground', async () => {
    const { phone } = await launchCoursework((userId) => ({
      coursework: Array.from({ length: 31 }, (_, index) =>
        createCourseworkRecord(userId, { dueAt: parseJanuaryTime('25T18:00') + index * DAY_MS }),
      ),
    }));
    await waitForReminders(phone, 60);
    await act(() => phone.appState.setState({ status: 'background' }));

    phone.clock.nowMs = Date.parse('2027-02-24T12:00+01:00');
    await act(() => phone.appState.setState({ status: 'active' }));

    expect(await waitForReminders(phone, 1)).toMatchObject([
      { firesAt: Date.parse('2027-02-24T15:00+01:00') },
    ]);
  });

  it("names the Android channels in the app's language", async () => {
    const { phone } = await launchCoursework();
    await act(() => phone.locale.setState({ languageTags: ['de-AT'] }));
    expect(phone.localNotifications.channelNames.reminders).toBe(
      'Fristen, Prüfungen und Kurstermine',
    );
  });
});

describe('the permission prompt', () => {
  function launchWithPermission(permission) {
    const phone = createPhoneWithFixedClock();
    phone.localNotifications.permission = permission;
    return launchCoursework(createDeadlineRecords, phone);
  }

  it('schedules the reminders once the student accepts it', async () => {
    const { phone } = await launchWithPermission('requestable');
    await pressButton('Turn on reminders');
    expect(await waitForReminders(phone, 2)).toMatchObject([
      { title: 'Due: Essay' },
      { title: 'Due: Essay' },
    ]);
  });

  it('opens the system settings when the system no longer asks', async () => {
    const { phone } = await launchWithPermission('blocked');
    await pressButton('Open settings');
    expect(phone.links.openedUrls).toEqual(['app-settings:']);
  });

  it('stays dismissed after a restart', async () => {
    const { phone } = await launchWithPermission('requestable');
    await pressButton('No thanks');

    await restartApp(phone);
    await openTab('Coursework');
    await findCheckbox('Essay');

    expect(screen.queryByText('Never miss a deadline')).toBeNull();
  });
});

describe('the widget', () => {
  function waitForWidgetEvent(phone) {
    return waitFor(() => {
      const [event] = JSON.parse(phone.widget.serializedTimeline).entries[0].events;
      expect(event).toBeDefined();
      return event;
    });
  }

  it('opens the event on a tap', async () => {
    const { phone } = await launchCoursework(createExamRecords);
    const { link } = await waitForWidgetEvent(phone);

    await openLink(phone, link);

    expect(await screen.findByRole('heading', { name: 'Linear Algebra' })).toBeVisible();
  });

  it('is cleared at sign-out, like the reminders', async () => {
    const { phone } = await launchCoursework(createExamRecords);
    await waitForWidgetEvent(phone);
    await waitForReminders(phone, 2);

    await act(() => signOut(phone.firebase.auth));

    await waitForReminders(phone, 0);
    expect(phone.widget.serializedTimeline).toBeNull();
  });
});
