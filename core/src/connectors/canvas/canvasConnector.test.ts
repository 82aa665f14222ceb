import { describe, expect, it, vi } from 'vitest';

import { createPortalContext } from '../portalContext';
import { canvasConnector } from './canvasConnector';

const BASE_URL = 'https://canvas.example.edu';
const RANGE = { startsAt: Date.parse('2027-01-01'), endsAt: Date.parse('2027-06-01') };
const ASSIGNMENTS_PATH = '/courses/7/assignments';
const COURSE = {
  id: '7',
  name: 'Rocks & Rivers',
  course_code: 'GEOL 210-002',
  term: { name: 'Spring 2027' },
};
const ASSIGNMENT = { id: '1', name: 'Essay', due_at: null, submission_types: ['online_upload'] };
const EVENT = {
  id: '5',
  title: 'Midterm',
  start_at: '2027-02-01T15:00:00Z',
  context_code: 'course_7',
};
const DEFAULT_ROUTES = { '/users/self': { json: { id: '3' } }, '/courses': { json: [COURSE] } };

/** A route is a response, or a function from the request's URL to one. Other lists are empty. */
function fetchSnapshot(routes) {
  const context = createPortalContext({
    portal: { kind: 'canvas', baseUrl: BASE_URL },
    timeZone: 'America/Chicago',
    language: 'en',
    clock: { sleep: async () => {} },
    session: { cookies: [], values: {} },
    transport: async (request) => {
      const url = new URL(request.url);
      const route = { ...DEFAULT_ROUTES, ...routes }[url.pathname.replace('/api/v1', '')] ?? {};
      const { json = [], ...response } = typeof route === 'function' ? route(url) : route;
      return { status: 200, headers: {}, setCookies: [], body: JSON.stringify(json), ...response };
    },
  });
  return canvasConnector.fetchSnapshot(context, RANGE);
}

async function fetchCoursework(assignments, plannerItems = []) {
  const routes = {
    [ASSIGNMENTS_PATH]: { json: assignments },
    '/planner/items': { json: plannerItems },
  };
  return (await fetchSnapshot(routes)).coursework;
}

async function fetchEvents(events) {
  return (await fetchSnapshot({ '/calendar_events': { json: events } })).events;
}

describe('courses', () => {
  it('omits a closed course and one that the user teaches', async () => {
    const closedCourse = { id: '8', access_restricted_by_date: true };
    const taughtCourse = { id: '9', name: 'Geology 1', enrollments: [{ type: 'ta' }] };

    const { courses } = await fetchSnapshot({
      '/courses': { json: [COURSE, closedCourse, taughtCourse] },
    });

    expect(courses).toEqual([
      { externalId: '7', code: 'GEOL 210', title: 'Rocks & Rivers', termId: 'Spring 2027' },
    ]);
  });

  it('accepts the while(1); prefix and numeric ids of older releases', async () => {
    const { courses } = await fetchSnapshot({
      '/courses': { body: 'while(1);[{"id":7,"name":"Art"}]' },
    });

    expect(courses).toMatchObject([{ externalId: '7', title: 'Art' }]);
  });
});

describe('coursework', () => {
  it.each([
    [undefined, false],
    [{ workflow_state: 'unsubmitted' }, false],
    [{ workflow_state: 'unsubmitted', excused: true }, true],
    [{ workflow_state: 'submitted' }, true],
    [{ workflow_state: 'pending_review' }, true],
    [{ workflow_state: 'graded', missing: false }, true],
    [{ workflow_state: 'graded', missing: true }, false],
    [{ workflow_state: 'graded', missing: true, submitted_at: '2027-01-05T10:00:00Z' }, true],
  ])('maps the submission %j to done %s', async (submission, done) => {
    expect(await fetchCoursework([{ ...ASSIGNMENT, submission }])).toMatchObject([{ done }]);
  });

  it.each([
    [{ submission_types: ['online_quiz'] }, 'quiz'],
    [{ submission_types: ['external_tool'], is_quiz_lti_assignment: true }, 'quiz'],
    [{ submission_types: ['external_tool'] }, 'assignment'],
  ])('maps %j to the kind %s', async (fields, kind) => {
    expect(await fetchCoursework([{ ...ASSIGNMENT, ...fields }])).toMatchObject([{ kind }]);
  });

  it('accepts a due date with an offset', async () => {
    const [item] = await fetchCoursework([{ ...ASSIGNMENT, due_at: '2027-01-12T23:59:00-06:00' }]);

    expect(item.dueAt).toBe(Date.parse('2027-01-13T05:59:00Z'));
  });

  it('applies the completion mark of a graded quiz to its assignment', async () => {
    const plannerItem = {
      plannable_type: 'quiz',
      plannable_id: '40',
      course_id: '7',
      plannable: { assignment_id: '1' },
      planner_override: { marked_complete: true },
    };

    expect(await fetchCoursework([ASSIGNMENT], [plannerItem])).toMatchObject([
      { externalId: 'assignment_1', done: true },
    ]);
  });

  it('leaves the done state unknown when the planner with its completion marks is refused', async () => {
    const routes = {
      [ASSIGNMENTS_PATH]: { json: [ASSIGNMENT] },
      '/planner/items': { status: 403 },
    };

    expect((await fetchSnapshot(routes)).coursework).toMatchObject([{ done: null }]);
  });

  it('adds an ungraded quiz, but no announcement, from the planner', async () => {
    const item = { plannable_id: '1', course_id: '7', plannable: { title: 'Practice' } };
    const plannerItems = ['quiz', 'announcement'].map((type) => ({
      ...item,
      plannable_type: type,
    }));

    expect(await fetchCoursework([], plannerItems)).toMatchObject([
      { externalId: 'quiz_1', title: 'Practice', sourceUrl: `${BASE_URL}/courses/7/quizzes/1` },
    ]);
  });
});

describe('events', () => {
  it.each([{ hidden: true }, { workflow_state: 'deleted' }, { start_at: null }])(
    'omits an event with %j',
    async (fields) => {
      expect(await fetchEvents([{ ...EVENT, ...fields }])).toEqual([]);
    },
  );

  it('assigns a section event to its course', async () => {
    const event = {
      ...EVENT,
      context_code: 'course_section_2',
      effective_context_code: 'course_7',
    };

    expect(await fetchEvents([event])).toMatchObject([{ courseExternalId: '7' }]);
  });

  it("spans an all-day event over the institution's day", async () => {
    expect(
      await fetchEvents([{ ...EVENT, all_day: true, all_day_date: '2027-02-01' }]),
    ).toMatchObject([
      { startsAt: Date.parse('2027-02-01T06:00Z'), endsAt: Date.parse('2027-02-02T06:00Z') },
    ]);
  });

  it('requests at most 10 calendars at a time', async () => {
    const courses = Array.from({ length: 12 }, (_, id) => ({ ...COURSE, id }));
    const listEvents = vi.fn(() => ({}));

    await fetchSnapshot({ '/courses': { json: courses }, '/calendar_events': listEvents });

    const queries = listEvents.mock.calls.map(([url]) => url.searchParams);
    expect(queries.map((query) => query.getAll('context_codes[]').length)).toEqual([10, 3]);
  });
});

describe('failures', () => {
  it.each([
    [{ status: 302, headers: { location: '/login' } }, 'session_expired'],
    [{ status: 503 }, 'maintenance'],
    [{ status: 502 }, 'unreachable'],
    [{ status: 429 }, 'unreachable'],
    [{ status: 403, body: '403 Forbidden (Rate Limit Exceeded)\n' }, 'unreachable'],
    [{ status: 400 }, 'unrecognized'],
    [{ body: '<h1>Campus Wi-Fi</h1>' }, 'unrecognized'],
    [{ json: [{ ...ASSIGNMENT, id: 2 ** 60 }] }, 'unrecognized'],
    [{ headers: { link: '<https://other.example.edu/>; rel="next"' } }, 'unrecognized'],
  ])('maps the response %j to %s', async (response, failure) => {
    await expect(fetchSnapshot({ [ASSIGNMENTS_PATH]: response })).rejects.toMatchObject({
      failure,
    });
  });

  it('stops an endless list after 100 pages', async () => {
    const listCourses = vi.fn((url) => ({ headers: { link: `<${url.href}>; rel="next"` } }));

    await expect(fetchSnapshot({ '/courses': listCourses })).rejects.toMatchObject({
      failure: 'too_many_pages',
    });
    expect(listCourses).toHaveBeenCalledTimes(100);
  });

  it('retries a throttled request', async () => {
    const listCourses = vi.fn(() => ({ json: [COURSE] })).mockReturnValueOnce({ status: 429 });

    expect((await fetchSnapshot({ '/courses': listCourses })).courses).toHaveLength(1);
  });

  it.each([401, 403, 404])(
    'treats status %i of one course as an incomplete import',
    async (status) => {
      expect((await fetchSnapshot({ [ASSIGNMENTS_PATH]: { status } })).isComplete).toBe(false);
    },
  );

  it('reports a session that expires during the import', async () => {
    const getUser = vi.fn(() => ({ status: 401 })).mockReturnValueOnce({ json: { id: '3' } });

    const snapshot = fetchSnapshot({ '/users/self': getUser, [ASSIGNMENTS_PATH]: { status: 401 } });

    await expect(snapshot).rejects.toMatchObject({ failure: 'session_expired' });
  });
});

describe('sign-in', () => {
  const portal = { kind: 'canvas', baseUrl: BASE_URL };

  it.each([
    ['https://canvas.example.edu/?login_success=1', true],
    ['https://canvas.example.edu/login/saml', false],
    ['https://canvas.example.edu.example.org/', false],
  ])('isLandingUrl of %s is %s', (url, expected) => {
    expect(canvasConnector.signIn.isLandingUrl(portal, url)).toBe(expected);
  });

  it("starts at the institution's authentication provider", () => {
    const entryUrl = canvasConnector.signIn.getEntryUrl({
      ...portal,
      options: { authenticationProvider: 'saml' },
    });

    expect(entryUrl).toBe('https://canvas.example.edu/login?authentication_provider=saml');
  });
});
