import type { ServerServices } from '../../functions/src/ServerServices';
import { MODERATOR_LOGIN, STUDENT_LOGIN } from '../testLogins';
import { createAccount } from './createAccount';
import type { DemoInstitutions } from './demoInstitutions';
import { seedDiscussions } from './seedDiscussions';

export async function seedInstitutions(
  services: ServerServices,
  institutions: DemoInstitutions,
): Promise<void> {
  for (const institution of Object.values(institutions)) {
    await services.firestore.doc(`institutions/${institution.id}`).set(institution);
  }
}

export async function seedEmulators(
  services: ServerServices,
  institutions: DemoInstitutions,
): Promise<void> {
  await seedInstitutions(services, institutions);
  await createAccount(services, { ...STUDENT_LOGIN, credits: 3 });
  const moderatorId = await createAccount(services, MODERATOR_LOGIN);
  await seedDiscussions(services, institutions.vienna, moderatorId);
}
