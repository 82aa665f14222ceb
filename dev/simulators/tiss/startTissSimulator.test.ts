import { submitForm } from '@belfry/core/connectors/tiss/facesRequests';
import { fetchOption } from '@belfry/core/connectors/tiss/fetchRegistrationPage';
import { listOptionButtons } from '@belfry/core/connectors/tiss/parseOption';
import { expect, it } from 'vitest';

import { TISS_DEMO_TARGETS } from './demoTargets';
import { startTissTest } from './startTissTest';

it.each(Object.entries(TISS_DEMO_TARGETS))('lists the demo target %s', async (_, externalId) => {
  const { context } = await startTissTest();

  expect(await fetchOption(context, externalId)).not.toBeNull();
});

it('answers a GET without the handshake with the loading page', async () => {
  const { simulator, context } = await startTissTest();

  const { body } = await context.client.send({
    url: `${simulator.origin}/education/favorites.xhtml`,
  });

  expect(body).toContain('<title>Loading...</title>');
});

it('accepts a view state once', async () => {
  const { context } = await startTissTest();
  const { page, option } = await fetchOption(context, TISS_DEMO_TARGETS.openGroup);
  const [{ name, value }] = listOptionButtons(option.html);
  await submitForm(context, page.form, { [name]: value });

  const { redirectUrl } = await submitForm(context, page.form, { [name]: value });

  expect(redirectUrl).toContain('errorCode=400');
});

it('counts the hidden dialog button as a deregistration', async () => {
  const { simulator, context } = await startTissTest();
  const { page } = await fetchOption(context, TISS_DEMO_TARGETS.openGroup);

  await submitForm(context, page.form, { 'groupContentForm:confirmOkBtn': 'Deregistration' });

  expect(simulator.getDeregistrationCount()).toBe(1);
});

it.each([
  [{ sessionLifetimeMs: -Infinity }, 'session_expired'],
  [{ maxRequestsPerSecond: 0 }, 'unreachable'],
])('applies the setting %o', async (settings, failure) => {
  const { simulator, context } = await startTissTest();
  Object.assign(simulator.settings, settings);

  await expect(fetchOption(context, TISS_DEMO_TARGETS.group)).rejects.toMatchObject({ failure });
});
