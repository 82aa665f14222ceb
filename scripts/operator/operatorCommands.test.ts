import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createStudent, readDocument, serverServices } from '../../test/support/server';
import { appointModeratorCommand } from './appointModerator';
import { grantCreditsCommand } from './grantCredits';
import { grantPlanCommand } from './grantPlan';

const services = { ...serverServices, clock: { getNowMs: () => Date.parse('2027-03-01') } };
const runCommand = (command, line) => command.run(services, line.split(' '));

it('grants credits to an address typed in capitals', async () => {
  const { userId, email } = await createStudent({ credits: 1 });

  await runCommand(grantCreditsCommand, `--email ${email.toUpperCase()} --credits 5`);

  expect(await readDocument(`users/${userId}`)).toMatchObject({ credits: 6 });
});

it('grants a reference once', async () => {
  const { email } = await createStudent();
  const line = `--email ${email} --credits 5 --reference pilot`;
  await runCommand(grantCreditsCommand, line);

  expect(await runCommand(grantCreditsCommand, line)).toBe(
    `already_granted: ${email} has 5 credits and plan free`,
  );
});

it('grants a plan with its credits', async () => {
  const { email } = await createStudent();

  expect(await runCommand(grantPlanCommand, `--email ${email} --plan pro --days 30`)).toBe(
    `granted: ${email} has 3 credits and plan pro until 2027-03-31T00:00:00.000Z`,
  );
});

it('appoints a moderator', async () => {
  const { userId, email } = await createStudent();
  const id = randomUUID();
  const community = { id, kind: 'university', institutionId: id, courseId: null, code: null };
  await services.firestore.doc(`communities/${id}`).set({ ...community, title: 'University' });

  await runCommand(appointModeratorCommand, `--email ${email} --community ${id}`);

  expect(await readDocument(`memberships/${userId}_${id}`)).toMatchObject({ role: 'moderator' });
});

it.each([
  ['--email nobody@belfry.test --credits 1', 'No account has the email nobody@belfry.test'],
  ['--email nobody@belfry.test --credits 1.5', 'at credits'],
  ['--email nobody@belfry.test --credit 1', "Unknown option '--credit'"],
  ['--credits 1', 'at email'],
])('rejects %s', async (line, expectedMessage) => {
  await expect(runCommand(grantCreditsCommand, line)).rejects.toThrow(expectedMessage);
});
