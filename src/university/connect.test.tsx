import { screen, waitFor } from '@testing-library/react-native';

import { listUserDocuments } from '../../test/support/backend';
import { launchSignedIn, restartApp } from '../../test/support/phone';
import { launchConnected } from '../../test/support/university';

describe('onboarding', () => {
  it('is not shown again after Skip', async () => {
    const { phone } = await launchSignedIn();

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
    expect(screen.queryByText('Find your university')).toBeNull();
  });
});

describe('portal sign-in', () => {
  it.each([
    ['vienna', 'tiss', 'moodle'],
    ['chicago', 'banner', 'canvas'],
  ])(
    'imports from both portals of the %s campus',
    async (campus, eventPortal, courseworkPortal) => {
      const { student, institution, phone } = await launchConnected({ campus });

      await waitFor(async () => {
        expect(await listUserDocuments('events', student.userId)).toContainEqual(
          expect.objectContaining({ sourceId: `${institution.id}:${eventPortal}` }),
        );
        expect(await listUserDocuments('coursework', student.userId)).toContainEqual(
          expect.objectContaining({ sourceId: `${institution.id}:${courseworkPortal}` }),
        );
      });
      expect(phone.loggedErrors).toEqual([]);
    },
  );
});
