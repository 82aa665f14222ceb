import { describe, expect, it } from 'vitest';

import { TISS_DEMO_TARGETS } from '../../../../dev/simulators/tiss/demoTargets';
import { startTissTest } from '../../../../dev/simulators/tiss/startTissTest';
import { HOUR_MS } from '../../time/durations';
import { attemptRegistration } from './attemptRegistration';
import { fetchTimetable } from './fetchTimetable';

const DEMO_EVENT_COUNT = 157;

async function fetchEvents(context) {
  return (await fetchTimetable(context)).events;
}

describe('content', () => {
  it('lists each course once, with its code and title', async () => {
    const { context } = await startTissTest();

    const { courses } = await fetchTimetable(context);

    expect(courses.map(({ code, title }) => `${code} ${title}`).sort()).toEqual([
      '104.218 Linear Algebra',
      '107.254 Statistics',
      '182.711 Operating Systems',
      '184.686 Databases',
      '186.866 Algorithms',
      '193.A52 Ethics',
    ]);
  });

  it('imports a holiday as an all-day event without a course', async () => {
    const { context } = await startTissTest();

    const events = await fetchEvents(context);

    expect(events.filter(({ kind }) => kind === 'other')).toMatchObject([
      { title: 'Reading week, no lectures', allDay: true, courseExternalId: null },
    ]);
  });

  it('keeps the external id of a moved class in a later download', async () => {
    const { simulator, context } = await startTissTest();
    const { externalId, startsAt, endsAt } = simulator.getNextClass('186.866');
    const changes = { room: 'HS 2', startsAt: startsAt + HOUR_MS, endsAt: endsAt + HOUR_MS };
    simulator.updateClass(externalId, changes);

    const events = await fetchEvents(context);

    expect(events.find((event) => event.externalId === externalId)).toMatchObject(changes);
  });

  it('includes a class from an earlier year', async () => {
    const { simulator, context } = await startTissTest();
    const startsAt = Date.parse('2023-06-27T09:00:00Z');
    const { externalId } = simulator.getNextClass('186.866');
    simulator.updateClass(externalId, { startsAt, endsAt: startsAt + HOUR_MS });

    expect(await fetchEvents(context)).toContainEqual(expect.objectContaining({ startsAt }));
  });

  it('omits a cancelled class', async () => {
    const { simulator, context } = await startTissTest();
    simulator.cancelClass(simulator.getNextClass('186.866').externalId);

    expect(await fetchEvents(context)).toHaveLength(DEMO_EVENT_COUNT - 1);
  });

  it('includes a group after the registration', async () => {
    const { context } = await startTissTest();
    const options = { studyCode: null, slotStartsAt: null };
    await attemptRegistration(context, [
      { targetExternalId: TISS_DEMO_TARGETS.openGroup, options },
    ]);

    expect(await fetchEvents(context)).toContainEqual(
      expect.objectContaining({ title: 'Algorithms', subtitle: 'Tutorial A', room: 'SR 4' }),
    );
  });
});

describe('feed token', () => {
  it('does not replace an existing token', async () => {
    const { simulator, context } = await startTissTest();
    simulator.replaceFeedToken('student');

    await fetchEvents(context);

    expect(simulator.requests.map(({ method }) => method)).toEqual(['GET', 'GET']);
  });

  it('imports after the session has expired', async () => {
    const { simulator, context } = await startTissTest();
    await fetchEvents(context);
    simulator.expireSessions();

    expect(await fetchEvents(context)).toHaveLength(DEMO_EVENT_COUNT);
  });

  it('finds a token that the student replaced', async () => {
    const { simulator, context } = await startTissTest();
    await fetchEvents(context);
    simulator.replaceFeedToken('student');

    expect(await fetchEvents(context)).toHaveLength(DEMO_EVENT_COUNT);
  });

  it('requires a sign-in when both the token and the session are invalid', async () => {
    const { simulator, context } = await startTissTest();
    await fetchEvents(context);
    simulator.replaceFeedToken('student');
    simulator.expireSessions();

    await expect(fetchEvents(context)).rejects.toMatchObject({ failure: 'session_expired' });
  });

  it('does not report a feed outage as an expired session', async () => {
    const { simulator, context } = await startTissTest();
    await fetchEvents(context);
    simulator.expireSessions();
    simulator.faults.push({ matchesRequest: () => true, response: { status: 500 } });

    await expect(fetchEvents(context)).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('does not take an HTML page for an empty timetable', async () => {
    const { simulator, context } = await startTissTest();
    simulator.settings.feedText = '<html>Error</html>';

    await expect(fetchEvents(context)).rejects.toMatchObject({ failure: 'unrecognized' });
  });
});
