import { randomUUID } from 'node:crypto';

import type { Language } from '@belfry/core/model/primitives';

import type { SimulatorRequest, SimulatorResponse } from '../http';
import { formatCourseName, listFavorites, listRegisteredTargets } from './catalogue';
import {
  createErrorRedirect,
  createSignedInPage,
  generateElementId,
  isFormSubmission,
  renderButton,
  renderForm,
} from './layout';
import { formatPortalTime, TISS_TIME_ZONE } from './portalTime';
import { saveView, type PageContext } from './sessions';
import type { Holiday, Meeting, Target, TissState } from './tissState';

export const FEED_PATH = '/events/rest/calendar/personal';
export const SCHEDULE_PATH = '/events/personSchedule.xhtml';

const EXAM_LABELS = { de: 'Prüfung', en: 'Exam' };
const TOKEN_BUTTON_LABELS = { de: 'Erzeuge neuen Token', en: 'Generate new token' };

const CALENDAR_HEADER = `BEGIN:VCALENDAR
PRODID:-//Tiss Events Calendar//iCal4j 1.0//EN
VERSION:2.0
CALSCALE:GREGORIAN
BEGIN:VTIMEZONE
TZID:${TISS_TIME_ZONE}
BEGIN:DAYLIGHT
TZOFFSETFROM:+0100
TZOFFSETTO:+0200
DTSTART:19810329T020000
RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU
END:DAYLIGHT
BEGIN:STANDARD
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
DTSTART:19961027T030000
RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU
END:STANDARD
END:VTIMEZONE`;

interface FeedEntry {
  externalId: string;
  properties: string;
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&');
}

function toMeetingEntry(meeting: Meeting, summary: string, category: string): FeedEntry {
  return {
    externalId: meeting.externalId,
    properties: `DTSTART;TZID=${TISS_TIME_ZONE}:${formatPortalTime(meeting.startsAt, 'yyyyMMddTHHmm')}00
DTEND;TZID=${TISS_TIME_ZONE}:${formatPortalTime(meeting.endsAt, 'yyyyMMddTHHmm')}00
SUMMARY:${escapeText(summary)}
LOCATION:${escapeText(meeting.room)}
CATEGORIES:${category}`,
  };
}

function toHolidayEntry(holiday: Holiday, language: Language): FeedEntry {
  return {
    externalId: holiday.externalId,
    properties: `DTSTART;VALUE=DATE:${formatPortalTime(holiday.startsAt, 'yyyyMMdd')}
DTEND;VALUE=DATE:${formatPortalTime(holiday.endsAt, 'yyyyMMdd')}
SUMMARY:${escapeText(holiday.names[language])}
CATEGORIES:HOLIDAY`,
  };
}

function listTargetEntries(
  { kind, course, name, meetings }: Target,
  language: Language,
): FeedEntry[] {
  const examLabel = kind === 'exam' ? ` (${EXAM_LABELS[language]})` : '';
  const summary = `${formatCourseName(course)}${examLabel} - ${name}`;
  return meetings.map((meeting) => toMeetingEntry(meeting, summary, kind.toUpperCase()));
}

function listEntries(state: TissState, username: string, language: Language): FeedEntry[] {
  return [
    ...listFavorites(state, username).flatMap((course) =>
      course.meetings.map((meeting) => toMeetingEntry(meeting, formatCourseName(course), 'COURSE')),
    ),
    ...listRegisteredTargets(state, username).flatMap((target) =>
      listTargetEntries(target, language),
    ),
    ...state.holidays.map((holiday) => toHolidayEntry(holiday, language)),
  ];
}

/** Each `UID` starts with the generation time, so it changes on every download. */
function renderFeed(entries: FeedEntry[], nowMs: number): string {
  const timestamp = new Date(nowMs).toISOString().replace(/[-:]|\.\d+/g, '');
  const events = entries.map(
    ({ externalId, properties }) =>
      `BEGIN:VEVENT\nDTSTAMP:${timestamp}\n${properties}\nUID:${timestamp}-${externalId}\nEND:VEVENT`,
  );
  return [CALENDAR_HEADER, ...events, 'END:VCALENDAR\n'].join('\n').replaceAll('\n', '\r\n');
}

export function createFeedResponse(
  state: TissState,
  { url, arrivedAt }: SimulatorRequest,
  language: Language,
): SimulatorResponse {
  const requestedToken = url.searchParams.get('token');
  const [username] = [...state.feedTokens].find(([, token]) => token === requestedToken) ?? [];
  if (username === undefined) return { status: 404 };
  const body =
    state.settings.feedText ?? renderFeed(listEntries(state, username, language), arrivedAt);
  return { status: 200, headers: { 'Content-Type': 'text/calendar' }, body };
}

/** A new token replaces the student's previous one. */
export function createFeedToken(state: TissState, username: string): void {
  state.feedTokens.set(username, randomUUID());
}

export function createSchedulePage(context: PageContext): SimulatorResponse {
  const { state, session, request, language } = context;
  const formId = generateElementId();
  const buttonName = `${formId}:${generateElementId()}`;
  const viewState = saveView(session, (fields) => {
    const isValid = isFormSubmission(context, formId, fields) && fields.has(buttonName);
    if (!isValid) return createErrorRedirect(state.settings);
    createFeedToken(state, session.username);
    return createSchedulePage(context);
  });
  const token = state.feedTokens.get(session.username);
  const link = token
    ? `<a href="${request.url.origin}${FEED_PATH}?locale=${language}&amp;token=${token}">Download</a>`
    : '';
  const content = link + renderButton(buttonName, TOKEN_BUTTON_LABELS[language]);
  return createSignedInPage(
    renderForm(context, { id: formId, action: SCHEDULE_PATH, viewState }, content),
  );
}
