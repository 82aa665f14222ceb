import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderSemesterFeed } from '../../dev/simulators/calendarFeed/renderSemesterFeed';
import { listUserDocuments } from '../../test/support/backend';
import { enterText, pressButton, selectOption } from '../../test/support/interactions';
import { launchSignedIn, restartApp } from '../../test/support/phone';
import {
  enterPortalPassword,
  launchConnected,
  launchOnboarding,
  selectUniversity,
  signInToPortal,
  startUniversity,
} from '../../test/support/university';

async function expectImportFrom(portalKind, collectionName, { userId }) {
  const sourceId = expect.stringMatching(`:${portalKind}$`);
  await waitFor(
    async () => {
      expect(await listUserDocuments(collectionName, userId)).toContainEqual(
        expect.objectContaining({ sourceId }),
      );
    },
    { interval: 300 },
  );
}

async function openUnlistedForm(sourceLabel) {
  const app = await launchOnboarding();
  await pressButton('My university isn’t listed');
  await enterText('University name', 'Open College');
  await selectOption(sourceLabel);
  return app;
}

describe('University Connect', () => {
  it('is not shown again after Skip', async () => {
    const { phone } = await launchSignedIn();

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
    expect(screen.queryByText('Find your university')).toBeNull();
  });

  it('shows "not supported" for a university without a connector, found without accents', async () => {
    const { institution } = await startUniversity({ campus: 'unsupported' });
    await launchOnboarding();

    await enterText('Search universities', `ECOLE demo ${institution.id}`);
    await fireEvent.press(await screen.findByText(institution.name));

    expect(await screen.findByRole('heading', { name: 'Not supported yet' })).toBeOnTheScreen();
  });
});

describe('portal sign-in', () => {
  it.each([
    ['vienna', 'tiss', 'moodle'],
    ['chicago', 'banner', 'canvas'],
  ])(
    'imports from both portals of the %s campus',
    async (campus, eventPortal, courseworkPortal) => {
      const { student } = await launchConnected({ campus });

      await expectImportFrom(eventPortal, 'events', student);
      await expectImportFrom(courseworkPortal, 'coursework', student);
    },
  );

  it('leaves the university unconnected when it is closed after a wrong password', async () => {
    const { institution } = await startUniversity();
    await launchOnboarding();
    await selectUniversity(institution);
    await enterPortalPassword('wrong');
    await screen.findByText('Wrong user name or password.');

    await pressButton('Close');

    expect(await screen.findByText('Timetable · Coursework · Registration')).toBeOnTheScreen();
  });

  it('lets the student skip a second portal that is down', async () => {
    const { institution, simulators } = await startUniversity();
    simulators.moodle.setMaintenance(true);
    await launchOnboarding();
    await selectUniversity(institution);
    await signInToPortal();
    await screen.findByText('The site is down for maintenance. Try again later.');

    await pressButton('Skip Moodle');

    expect(await screen.findByText('You’re all set')).toBeOnTheScreen();
    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  it('loads the page again when the network returns', async () => {
    const { institution } = await startUniversity();
    const { phone } = await launchOnboarding();
    await selectUniversity(institution);
    await screen.findByLabelText('User name');
    await act(() => phone.setOnline(false));
    await enterPortalPassword();
    await screen.findByText('No connection');

    await act(() => phone.setOnline(true));

    expect(await screen.findByLabelText('User name')).toBeOnTheScreen();
  });
});

describe('an unlisted university', () => {
  it('imports a pasted calendar link without syncing the link', async () => {
    const { simulators } = await startUniversity();
    const { student } = await openUnlistedForm('Link');

    await enterText('Calendar link', ` My timetable: ${simulators.calendarFeed.feedUrl}. `);
    await pressButton('Import');

    await expectImportFrom('icalendar', 'events', student);
    const [connection] = await listUserDocuments('connections', student.userId);
    expect(JSON.stringify(connection)).not.toMatch(/timetable\.ics|token/);
  });

  it('explains a link that the university refuses', async () => {
    const { simulators } = await startUniversity();
    await openUnlistedForm('Link');

    await enterText('Calendar link', `${simulators.calendarFeed.feedUrl}-revoked`);
    await pressButton('Import');

    expect(await screen.findByText(/The calendar link was refused/)).toBeOnTheScreen();
  });

  it('imports a picked file', async () => {
    const { phone, student } = await openUnlistedForm('File');
    phone.files.queueFile({
      name: 'term.ics',
      mime: 'text/calendar',
      text: renderSemesterFeed(Date.now()),
    });

    await pressButton(/Choose a file/);
    await screen.findByText('term.ics');
    await pressButton('Import');

    await expectImportFrom('file', 'events', student);
  });

  it('names the limit for a file that is too large', async () => {
    const { phone } = await openUnlistedForm('File');
    phone.files.queueFile({ name: 'video.mp4', mime: 'video/mp4', text: '', bytes: 6_000_000 });

    await pressButton(/Choose a file/);
    await screen.findByText('video.mp4');
    await pressButton('Import');

    expect(
      await screen.findByText('The calendar is larger than the limit of 5 MB.'),
    ).toBeOnTheScreen();
  });

  it('connects a Moodle from a deep link once its site policy is accepted', async () => {
    const { moodle } = (await startUniversity()).simulators;
    moodle.requirePolicyAcceptance();
    const { student } = await openUnlistedForm('Moodle');

    await enterText('Moodle address', `${moodle.origin}/course/view.php?id=2`);
    await pressButton('Continue');
    await signInToPortal();
    await pressButton('I agree');

    await expectImportFrom('moodle', 'coursework', student);
  });
});
