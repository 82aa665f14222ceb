import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAttendanceRecord,
  createCourseRecord,
  createCourseworkRecord,
  createEventRecord,
} from '../../dev/seed/records';
import { listUserDocuments } from '../../test/support/backend';
import { findCheckbox, launchCoursework, queryCheckbox } from '../../test/support/courseworkApp';
import { parseJanuaryTime } from '../../test/support/courseworkViews';
import { enterText, openLink, pressButton, selectOption } from '../../test/support/interactions';

function createCourseRecords(userId) {
  const course = createCourseRecord(userId);
  const courseId = course.id;
  const missedClass = createEventRecord(userId, {
    courseId,
    startsAt: parseJanuaryTime('05T10:15'),
  });
  const nextClass = createEventRecord(userId, {
    courseId,
    title: '',
    startsAt: parseJanuaryTime('19T10:15'),
  });
  return {
    courses: [course],
    events: [missedClass, nextClass],
    attendance: [createAttendanceRecord(userId, { id: missedClass.id, state: 'absent' })],
    coursework: [createCourseworkRecord(userId, { courseId })],
  };
}

async function launchCoursePage() {
  const app = await launchCoursework(createCourseRecords);
  await findCheckbox('Problem set');
  await pressButton('Courses');
  await pressButton(/Linear Algebra/);
  return app;
}

it('syncs a manual course with its short name and colour', async () => {
  const { userId } = (await launchCoursework()).student;
  await pressButton('Courses');
  await pressButton('Add course');
  await enterText('Name', ' Spanish B1 ');
  await enterText('Short name', 'ES');
  await pressButton('Save');

  await selectOption('Pink');

  await waitFor(async () =>
    expect(await listUserDocuments(`users/${userId}/courses`, userId)).toMatchObject([
      {
        source: 'manual',
        fields: { title: 'Spanish B1', code: null },
        shortName: 'ES',
        color: 'pink',
      },
    ]),
  );
});

it('lists the next class and no past one', async () => {
  await launchCoursePage();
  expect(await screen.findByText('19 Jan')).toBeVisible();
  expect(screen.queryByText('5 Jan')).toBeNull();
});

it('shows the absences left of the allowance', async () => {
  await launchCoursePage();
  for (let allowance = 0; allowance <= 3; allowance++) await pressButton('Allow more absences');
  expect(await screen.findByText('You can miss 2 more')).toBeVisible();
});

it('reminds of the classes of one course while class reminders are off', async () => {
  const { phone } = await launchCoursePage();

  await pressButton(/Class reminders/);
  await selectOption('15 min before');

  await waitFor(async () =>
    expect(await phone.localNotifications.listScheduled()).toMatchObject([
      {
        title: 'Linear Algebra',
        body: 'Today, 10:15 · HS 8',
        firesAt: parseJanuaryTime('19T10:00'),
      },
    ]),
  );
});

it('opens the Coursework tab filtered by the course', async () => {
  await launchCoursePage();
  await pressButton(/Show all/);
  expect(await screen.findByRole('radio', { name: 'Linear Algebra' })).toBeChecked();
});

it('hides the coursework of a hidden course', async () => {
  await launchCoursePage();

  await fireEvent(screen.getByLabelText('Hide course'), 'valueChange', true);
  await pressButton('Back');
  await pressButton('Back');

  expect(queryCheckbox('Problem set')).toBeNull();
});

it('keeps the coursework of a deleted course', async () => {
  await launchCoursePage();

  await pressButton(/Delete course/);
  await screen.findByText('No courses yet');
  await pressButton('Back');

  expect(await findCheckbox('Problem set')).toBeVisible();
});

it("keeps a deleted course's title on its untitled classes", async () => {
  const { phone, events } = await launchCoursePage();
  await screen.findByText('19 Jan');

  await pressButton(/Delete course/);
  await openLink(phone, `belfry://events/${events[1].id}`);

  expect(await screen.findByRole('heading', { name: 'Linear Algebra' })).toBeVisible();
});

it('restores a deleted course on Undo', async () => {
  await launchCoursePage();
  await pressButton(/Delete course/);
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: /Linear Algebra/ })).toBeVisible();
});
