import { expect, it } from 'vitest';

import { createRecordingPush } from '../../dev/fakes/createRecordingPush';
import { createHeadlessPhone, openAccountScope } from '../../test/support/headlessPhone';
import { createStudent } from '../../test/support/server';
import { updateProfile } from '../account/profile';
import { startPushDelivery } from './pushDelivery';

const PAYLOAD = {
  id: 'push',
  type: 'job_result',
  jobId: 'job',
  targetTitle: 'Databases',
  reason: 'full',
};

async function openAccount() {
  const phone = await createHeadlessPhone(await createStudent(), { push: createRecordingPush() });
  return { phone, account: await openAccountScope(phone) };
}

it('presents a push that was sent before registration, translated and linked', async () => {
  const { phone, account } = await openAccount();
  await phone.push.send(account.userId, PAYLOAD);

  startPushDelivery(account);

  expect(phone.localNotifications.presented).toMatchObject([
    {
      title: 'Databases',
      body: "No places. Check the university's registration system to confirm.",
      link: 'belfry://jobs/job',
    },
  ]);
});

it('presents no push of a category that is turned off', async () => {
  const { phone, account } = await openAccount();
  updateProfile(account, { 'preferences.notifications.registration': false });
  startPushDelivery(account);

  await phone.push.send(account.userId, PAYLOAD);

  expect(phone.localNotifications.presented).toEqual([]);
});
