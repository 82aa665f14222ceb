import { expect, it, vi } from 'vitest';

import { fetchDoneStates } from './fetchDoneStates';

const UNDATED_ASSIGNMENT = { id: '1', module: 'assign', updateNames: [] };

function createContext(body, sessionValues = {}) {
  return {
    portal: { kind: 'moodle', baseUrl: 'https://moodle.example.edu' },
    client: { send: vi.fn(async () => ({ status: 200, redirectUrl: null, body })) },
    sessionValues,
  };
}

it("leaves a tutor's assignment unknown, although its event has no action", async () => {
  const context = createContext('<div class="gradingsummarytable">');

  const doneStates = await fetchDoneStates(context, [{ ...UNDATED_ASSIGNMENT, deadlineEvent: {} }]);

  expect(doneStates.get('1')).toBeNull();
});

it('reopens a cached assignment whose event has an action again', async () => {
  const context = createContext('', { doneAssignmentIds: '1' });
  const activity = { ...UNDATED_ASSIGNMENT, deadlineEvent: { action: {} } };

  expect((await fetchDoneStates(context, [activity])).get('1')).toBe(false);
});

it('leaves a checkmark exercise unknown', async () => {
  const context = createContext('<div class="submissionstatustable">');
  const activity = { ...UNDATED_ASSIGNMENT, module: 'checkmark' };

  expect((await fetchDoneStates(context, [activity])).get('1')).toBeNull();
});

it('reads at most 30 assignment pages', async () => {
  const context = createContext('<div class="submissionstatustable">');
  const activities = Array.from({ length: 31 }, (_, index) => ({
    ...UNDATED_ASSIGNMENT,
    id: String(index),
  }));

  await fetchDoneStates(context, activities);

  expect(context.client.send).toHaveBeenCalledTimes(30);
});
