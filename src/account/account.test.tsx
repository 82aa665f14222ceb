import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { getOrigin, PROJECT_ID, readInheritedEnvironment } from '../../dev/environment';
import { createFakePlatformSignIn } from '../../dev/fakes/fakePlatformSignIn';
import { createStudent, readDocument } from '../../test/support/backend';
import { enterText, pressButton } from '../../test/support/interactions';
import {
  createPhone,
  launchApp,
  launchSignedIn,
  restartApp,
  signIn,
  skipOnboarding,
} from '../../test/support/phone';

const createEmail = () => `${randomUUID()}@belfry.test`;
const readProfile = (phone) => readDocument(`users/${phone.firebase.auth.currentUser.uid}`);

async function signUp({ name = 'Student', email = createEmail(), password = 'test-password' }) {
  await pressButton('Continue with e-mail');
  await pressButton('Create an account');
  await enterText('Name', name);
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Create account');
}

async function listSentEmails() {
  const origin = getOrigin(readInheritedEnvironment(), 'auth');
  const response = await fetch(`${origin}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes;
}

describe('sign-up', () => {
  it('creates a profile from input with surrounding spaces and capitals', async () => {
    const phone = createPhone();
    const email = createEmail();
    await launchApp(phone);

    await signUp({ name: ' New Student ', email: ` ${email.toUpperCase()} ` });
    await skipOnboarding();

    expect(await readProfile(phone)).toMatchObject({ displayName: 'New Student', email });
  });

  it('says that an e-mail address already has an account', async () => {
    const { email } = await createStudent();
    await launchApp(createPhone());

    await signUp({ email });

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('shows a message for a wrong password', async () => {
    const { email } = await createStudent();
    await launchApp(createPhone());

    await signIn({ email, password: 'wrong-password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  it('shows a message without a network', async () => {
    const phone = createPhone();
    await phone.setOnline(false);
    await launchApp(phone);

    await signIn({ email: createEmail(), password: 'test-password' });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('creates a profile from the platform credential', async () => {
    const phone = createPhone({ platformSignIn: createFakePlatformSignIn(createEmail()) });
    await launchApp(phone);

    await pressButton('Continue with Apple');
    await skipOnboarding();

    expect(await readProfile(phone)).toMatchObject({ displayName: 'Platform Student' });
  });

  it('survives a restart without a network', async () => {
    const { phone } = await launchSignedIn();
    await phone.setOnline(false);

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
  });

  it('returns to Welcome when Firebase ends the sign-in', async () => {
    const { phone } = await launchSignedIn();

    await signOut(phone.firebase.auth);

    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  });
});

it('sends a password reset link', async () => {
  const { email } = await createStudent();
  await launchApp(createPhone());
  await pressButton('Continue with e-mail');
  await enterText('E-mail', email);

  await pressButton('Forgot your password?');
  await pressButton('Send link');
  await screen.findByText('Check your inbox');

  expect(await listSentEmails()).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});
