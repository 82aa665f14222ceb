import { act, screen, waitFor } from '@testing-library/react-native';

import { createCourseRecord, createCourseworkRecord } from '../../dev/seed/records';
import { listUserDocuments, readDocument } from '../../test/support/backend';
import {
  findCheckbox,
  launchCoursework,
  pressCheckbox,
  queryCheckbox,
} from '../../test/support/courseworkApp';
import { parseJanuaryTime } from '../../test/support/courseworkViews';
import {
  enterText,
  openLink,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../test/support/interactions';
import { launchConnected } from '../../test/support/university';
import * as courseworkModule from './coursework';

const IMPORTED = { source: 'imported', sourceId: 'university:moodle', externalId: '7' };

function createEssay(userId, properties) {
  const fields = { title: 'Essay', dueAt: parseJanuaryTime('15T18:00') };
  return createCourseworkRecord(userId, fields, properties);
}

const launchWithEssay = (properties) =>
  launchCoursework((userId) => ({ coursework: [createEssay(userId, properties)] }));

function launchWithItems(itemCount) {
  return launchCoursework((userId) => ({
    coursework: Array.from({ length: itemCount }, (_, index) =>
      createCourseworkRecord(userId, { title: `Sheet ${index}` }),
    ),
  }));
}

describe('ticking', () => {
  it('plays a haptic', async () => {
    const { phone } = await launchWithEssay();
    phone.playHaptic = jest.fn();
    await pressCheckbox('Essay');
    expect(phone.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('reopens the item on Undo', async () => {
    await launchWithEssay();
    await pressCheckbox('Essay');
    await screen.findByText('All done');
    await pressButton('Undo');
    expect(await findCheckbox('Essay')).not.toBeChecked();
  });

  it('removes an item ticked in its detail from the list and from Home', async () => {
    await launchWithEssay();
    await openTab('Home');
    await pressButton(/Essay/);

    await pressButton('Mark as done');
    await pressButton('Back');

    expect(queryCheckbox('Essay')).toBeNull();
    await openTab('Coursework');
    expect(await screen.findByText('All done')).toBeVisible();
  });

  it('renders no other row', async () => {
    const { coursework } = await launchWithItems(5);
    await screen.findByRole('radio', { name: 'Open 5' });
    await findCheckbox('Sheet 4');
    const rowHookSpy = jest.spyOn(courseworkModule, 'useCourseworkItem');

    await pressCheckbox('Sheet 2');
    await screen.findByRole('radio', { name: 'Open 4' });

    expect(new Set(rowHookSpy.mock.calls.flat())).toEqual(new Set([coursework[2].id]));
    rowHookSpy.mockRestore();
  });
});

describe('the list', () => {
  it('renders only the rows near the screen', async () => {
    await launchWithItems(60);
    await screen.findByRole('radio', { name: 'Open 60' });
    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(30);
  });

  it('filters the rows and the counts by course', async () => {
    await launchCoursework((userId) => {
      const course = createCourseRecord(userId);
      const item = createCourseworkRecord(userId, { courseId: course.id });
      return { courses: [course], coursework: [item, createEssay(userId)] };
    });
    await screen.findByRole('radio', { name: 'Open 2' });

    await selectOption('Linear Algebra');

    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeChecked();
    expect(queryCheckbox('Essay')).toBeNull();
  });

  it('marks a moved deadline', async () => {
    const detectedAt = parseJanuaryTime('12T08:00');
    await launchWithEssay({ ...IMPORTED, change: { kind: 'moved', detectedAt, previousDueAt: 0 } });
    expect(await screen.findByText('Moved')).toBeVisible();
  });
});

describe('manual coursework', () => {
  it('syncs an item that was created and edited offline', async () => {
    const { phone, student } = await launchCoursework();
    await act(() => phone.setOnline(false));
    await pressButton('Add coursework');
    await enterText('Title', '  Essay ');
    await pressButton('Save');
    await pressButton(/Essay/);
    await pressButton('Edit');
    await pickDateTime(/Time/, '18:00');
    await pressButton('Save');
    await screen.findByText('Due 18:00');

    await act(() => phone.setOnline(true));

    await waitFor(async () =>
      expect(await listUserDocuments('coursework', student.userId)).toMatchObject([
        { source: 'manual', fields: { title: 'Essay', dueAt: parseJanuaryTime('13T18:00') } },
      ]),
    );
  });

  it('asks for a title', async () => {
    await launchCoursework();
    await pressButton('Add coursework');
    await enterText('Title', '  ');
    await pressButton('Save');
    expect(await screen.findByText('Enter a title.')).toBeVisible();
  });

  it('asks before discarding what was typed', async () => {
    await launchCoursework();
    await pressButton('Add coursework');
    await enterText('Title', 'Essay');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes an item offline, until Undo', async () => {
    const { phone } = await launchWithEssay();
    await pressButton(/Essay/);
    await act(() => phone.setOnline(false));

    await pressButton('Delete');
    await screen.findByText('Keep every deadline in view');
    await pressButton('Undo');

    expect(await findCheckbox('Essay')).toBeVisible();
  });
});

describe('imported coursework', () => {
  it("opens the original under the university's session", async () => {
    await launchConnected();
    await openTab('Coursework');
    await pressButton(/ER diagram/);

    await pressButton('Open original');

    expect(await screen.findByText('Submission status')).toBeVisible();
  });

  it("stores an edit apart from the university's values", async () => {
    const { coursework } = await launchWithEssay(IMPORTED);
    await pressButton(/Essay/);
    await pressButton('Edit');
    await enterText('Title', 'Draft');

    await pressButton('Save');

    await waitFor(async () => {
      const { fields, overrides } = await readDocument(`coursework/${coursework[0].id}`);
      expect([fields.title, overrides]).toEqual(['Essay', { title: 'Draft' }]);
    });
  });

  it("restores the university's values", async () => {
    await launchWithEssay({ ...IMPORTED, overrides: { title: 'Draft' } });
    await pressButton(/Draft/);
    await pressButton('Restore original');
    expect(screen.getByRole('heading', { name: 'Essay' })).toBeVisible();
  });
});

describe('the detail screen', () => {
  it('keeps a note typed just before going back', async () => {
    await launchWithEssay();
    await pressButton(/Essay/);
    await enterText('Notes', 'Cite chapter 7');

    await pressButton('Back');
    await pressButton(/Essay/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cite chapter 7');
  });

  it('does not move an unsaved note to the item that a reminder opens', async () => {
    const { phone, coursework } = await launchWithItems(2);
    await pressButton(/Sheet 0/);
    await enterText('Notes', 'Cite chapter 7');

    await openLink(phone, `belfry://coursework/${coursework[1].id}`);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('explains a link to an item that no longer exists', async () => {
    const { phone } = await launchCoursework();
    await openLink(phone, 'belfry://coursework/unknown');
    expect(await screen.findByText('This coursework is gone')).toBeVisible();
  });
});
