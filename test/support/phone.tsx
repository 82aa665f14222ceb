import { randomUUID } from 'node:crypto';

import { createFetchTransport } from '@belfry/core/portal/createFetchTransport';
import { cleanup, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { createDevServices } from '../../dev/createDevServices';
import { createEmulatorClient } from '../../dev/emulatorClient';
import { LOOPBACK_HOST } from '../../dev/environment';
import { createFakePhoneServices } from '../../dev/fakes/fakePhone';
import { restrictToHost } from '../../dev/restrictToHost';
import { App } from '../../src/app/App';
import { createStudent } from './backend';
import { enterText, pressButton } from './interactions';
import { startStreamRecovery } from './streamRecovery';

const cleanups = [];

afterEach(async () => {
  await cleanup();
  await Promise.all(cleanups.splice(0).map((runCleanup) => runCleanup()));
});

/** The services of a phone with a fresh install. They keep their state across `restartApp`. */
export function createPhone(overrides = {}) {
  const firebase = createEmulatorClient(randomUUID());
  const transport = restrictToHost(createFetchTransport(fetch), LOOPBACK_HOST);
  const loggedErrors = [];
  const logger = { logError: (message, error) => loggedErrors.push({ message, error }) };
  const phoneServices = { ...createFakePhoneServices(transport, firebase.firestore), logger };
  cleanups.push(startStreamRecovery(firebase.firestore, phoneServices.network));
  cleanups.push(() => deleteApp(firebase.auth.app));
  return { ...createDevServices(phoneServices, firebase), loggedErrors, ...overrides };
}

export async function launchApp(phone) {
  await render(<App services={phone} />);
}

export const closeApp = cleanup;

export async function restartApp(phone) {
  await closeApp();
  await launchApp(phone);
}

/** Leads from Welcome to the screen that follows a sign-in. */
export async function signIn({ email, password }) {
  await pressButton('Continue with e-mail');
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Leaves University Connect, if the sign-in opened it, and ends on Home. */
export async function skipOnboarding() {
  await screen.findByTestId('tab-Home', { includeHiddenElements: true });
  if (screen.queryByRole('button', { name: 'Skip' })) await pressButton('Skip');
  await screen.findByTestId('tab-Home');
}

/** Opens the app on Home, signed in as `student` or as a new one. */
export async function launchSignedIn({ student, phone = createPhone() } = {}) {
  const signedInStudent = student ?? (await createStudent());
  await launchApp(phone);
  await signIn(signedInStudent);
  await skipOnboarding();
  return { student: signedInStudent, phone };
}
