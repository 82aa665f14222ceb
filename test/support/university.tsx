import { randomUUID } from 'node:crypto';

import { cleanup, screen } from '@testing-library/react-native';

import { createDemoInstitutions } from '../../dev/seed/demoInstitutions';
import { portalTotp } from '../../dev/simulators/identityProvider';
import { startSimulators } from '../../dev/simulators/startSimulators';
import { PORTAL_LOGIN } from '../../dev/testLogins';
import { createStudent, writeDocument } from './backend';
import { enterText, pressButton } from './interactions';
import { createPhone, launchApp, signIn } from './phone';

const runningSimulators = [];

afterEach(async () => {
  await cleanup();
  await Promise.all(runningSimulators.splice(0).map((simulators) => simulators.stop()));
});

/**
 * Starts simulators for one test, and lists a demo university on them under a unique id and name.
 * `campus` is `vienna` (TISS, Moodle), `chicago` (Banner, Canvas) or `unsupported`. `portalKind`
 * leaves only that portal.
 */
export async function startUniversity({ campus = 'vienna', portalKind, ...overrides } = {}) {
  const simulators = await startSimulators();
  runningSimulators.push(simulators);
  const demoInstitution = createDemoInstitutions(simulators)[campus];
  const id = randomUUID().slice(0, 8);
  const institution = {
    ...demoInstitution,
    id,
    name: `${demoInstitution.name} ${id}`,
    portals: demoInstitution.portals.filter(({ kind }) => !portalKind || kind === portalKind),
    ...overrides,
  };
  await writeDocument(`institutions/${id}`, institution);
  return { simulators, institution };
}

/** Opens the app on University Connect, signed in as `student` or as a new one. */
export async function launchOnboarding({ student, phone = createPhone() } = {}) {
  const signedInStudent = student ?? (await createStudent());
  await launchApp(phone);
  await signIn(signedInStudent);
  return { student: signedInStudent, phone };
}

export async function selectUniversity({ name }) {
  await enterText('Search universities', name);
  await pressButton(new RegExp(name));
}

export async function enterPortalPassword(password = PORTAL_LOGIN.password) {
  await enterText('User name', PORTAL_LOGIN.username);
  await enterText('University password', password);
  await pressButton('Log in');
}

/** Completes the identity provider's forms in the in-app browser. */
export async function signInToPortal() {
  await enterPortalPassword();
  await enterText('One-time code', portalTotp.generate());
  await pressButton('Verify');
}

/** Leads from University Connect through the sign-in and the first import to Home. */
export async function connectUniversity(institution) {
  await selectUniversity(institution);
  await signInToPortal();
  await pressButton('Show my day');
  await screen.findByTestId('tab-Home');
}

/** Opens the app on Home, connected as `PORTAL_LOGIN.username`. Other options go to `startUniversity`. */
export async function launchConnected({ student, phone, ...options } = {}) {
  const university = await startUniversity(options);
  const app = await launchOnboarding({ student, phone });
  await connectUniversity(university.institution);
  const connectionId = `${app.student.userId}_${university.institution.id}`;
  return { ...university, ...app, connectionId };
}
