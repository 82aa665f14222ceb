import { describe, expect, it } from 'vitest';

import { renderEvent, renderFeed } from './fixtures/feedText';
import { parseCalendarFile } from './parseCalendarFile';

const range = { startsAt: Date.parse('2027-01-01'), endsAt: Date.parse('2028-01-01') };
const parseSnapshot = (...lines) =>
  parseCalendarFile(renderFeed(...lines), { timeZone: 'Europe/Vienna', range });

const renderClass = (summary, ...lines) =>
  renderEvent('DTSTART:20270301T090000Z', 'DURATION:PT1H', `SUMMARY:${summary}`, ...lines);

describe('timetables', () => {
  it.each([
    [
      'Tiss Events Calendar',
      '184.686 UE Databases - Group 4',
      '184.686',
      'Databases',
      'tutorial',
      'Group 4',
    ],
    [
      'CAMPUSonline',
      'Datenbanken (IN0008) VO\\, Standardgruppe',
      'IN0008',
      'Datenbanken',
      'lecture',
      null,
    ],
    [
      'CAMPUSonline',
      'Analysis 1 [MA0001] UE\\, Gruppe 3',
      'MA0001',
      'Analysis 1',
      'tutorial',
      'Gruppe 3',
    ],
    [
      'TimeEdit',
      'Kurskod: TDA357. Kursnamn: Databaser\\, Föreläsning',
      'TDA357',
      'Databaser',
      'lecture',
      null,
    ],
    ['TimeEdit', 'TDDD37\\, Laboration\\, U2', 'TDDD37', 'TDDD37', 'lab', null],
    ['ADE', 'TD Algèbre linéaire G2', null, 'Algèbre linéaire', 'tutorial', 'G2'],
    ['USOS', 'WYK - Analiza matematyczna', null, 'Analiza matematyczna', 'lecture', null],
    ['HIS', '10234 - Analysis I', '10234', 'Analysis I', null, null],
    ['ACORN', 'CSC108H1 LEC0101', 'CSC108H1', 'Programming', 'lecture', 'LEC0101'],
    ['NUSMods', 'CS1010S Tutorial', 'CS1010S', 'Programming', 'tutorial', null],
    ['Outlook', 'BIO 210: Genetics - Lecture 3', 'BIO 210', 'Genetics', 'lecture', null],
    ['Outlook', 'Analysis 2 (Vorlesung)', null, 'Analysis 2', 'lecture', null],
    ['Outlook', 'Seminar Ethik WS 2026', null, 'Ethik WS 2026', 'seminar', null],
  ])('reads the course from %s: %s', (producer, summary, code, title, format, subtitle) => {
    const snapshot = parseSnapshot(
      `PRODID:-//${producer}//EN`,
      renderClass(summary, 'CATEGORIES:GROUP', 'DESCRIPTION:Programming\\nHall'),
    );

    expect(snapshot).toMatchObject({
      courses: [{ code, title }],
      events: [
        {
          kind: 'class',
          title,
          format,
          subtitle,
          courseExternalId: snapshot.courses[0].externalId,
        },
      ],
    });
  });

  it('groups the formats and the exam of a course', () => {
    const { courses, events } = parseSnapshot(
      ...['CM Algèbre', 'Algèbre TD', 'Examen: Algèbre'].map((summary) => renderClass(summary)),
    );

    expect(courses).toMatchObject([{ title: 'Algèbre' }]);
    expect(events.map((event) => event.courseExternalId)).toEqual([
      'algèbre',
      'algèbre',
      'algèbre',
    ]);
  });

  it('takes a repeated title for a course', () => {
    expect(parseSnapshot(renderClass('Optics', 'RRULE:FREQ=WEEKLY;COUNT=3')).courses).toMatchObject(
      [{ title: 'Optics' }],
    );
  });

  it('creates no course for a single appointment', () => {
    expect(parseSnapshot(renderClass('Dentist'))).toMatchObject({
      courses: [],
      events: [{ kind: 'other', title: 'Dentist' }],
    });
  });

  it.each(['Final exam: Calculus', 'Nachklausur Analysis', 'TDDD37\\, Tentamen', 'CS1010 Midterm'])(
    'recognizes %s as an exam',
    (summary) => {
      expect(parseSnapshot(renderClass(summary)).events[0].kind).toBe('exam');
    },
  );

  it.each(['Exam review', 'Wirtschaftsprüfung', 'Klausureinsicht', 'Worked examples'])(
    'does not take %s for an exam',
    (summary) => {
      expect(parseSnapshot(renderClass(summary)).events[0].kind).toBe('other');
    },
  );

  it('joins the two rooms of one lecture', () => {
    const { events } = parseSnapshot(
      renderClass('Optics', 'UID:2', 'LOCATION:HS 1\\nPhysics'),
      renderClass('Optics', 'UID:1', 'LOCATION:HS 2'),
    );

    expect(events).toMatchObject([{ externalId: '1', room: 'HS 1, Physics / HS 2' }]);
  });

  it('reads the USOS room from the description', () => {
    const event = renderClass(
      'WYK - Algebra',
      'LOCATION:ul. Polna 2',
      'DESCRIPTION:Sala: 3180\\nBudynek A',
    );

    expect(parseSnapshot(event).events[0].room).toBe('3180');
  });

  it("ignores ADE's export stamp", () => {
    const parseExport = (time) =>
      parseSnapshot(renderClass('CM Algèbre', `DESCRIPTION:(Exporté le:01/03/2027 ${time})`));

    expect(parseExport('08:00')).toEqual(parseExport('14:00'));
  });
});

describe('Moodle', () => {
  const parseMoodleEvent = (summary, category = 'HIS 210') =>
    parseSnapshot(
      'PRODID:-//Moodle Pty Ltd//NONSGML Moodle Version 2024100700//EN',
      renderEvent(
        'DTSTART:20270312T225900Z',
        'DTEND:20270312T225900Z',
        `SUMMARY:${summary}`,
        `CATEGORIES:${category}`,
      ),
    );

  it.each([
    ['Unit 1 is due', 'assignment'],
    ['Unit 1 ist fällig.', 'assignment'],
    ['Unit 1 closes', 'quiz'],
    ['Unit\u00a01  closes\0', 'quiz'],
  ])('turns %j into coursework', (summary, kind) => {
    expect(parseMoodleEvent(summary)).toMatchObject({
      courses: [{ code: 'HIS 210' }],
      events: [],
      coursework: [{ kind, title: 'Unit 1', dueAt: Date.parse('2027-03-12T22:59Z'), done: null }],
    });
  });

  it('keeps an opening as a plain event', () => {
    expect(parseMoodleEvent('Practice exam opens')).toMatchObject({
      events: [{ kind: 'other' }],
      coursework: [],
    });
  });

  it('creates no course for site events', () => {
    expect(parseMoodleEvent('Maintenance', 'Site events').courses).toEqual([]);
  });
});

describe('Canvas', () => {
  const renderAssignment = (url) =>
    renderEvent(
      'UID:event-assignment-7',
      'DTSTART;VALUE=DATE;VALUE=DATE:20270328',
      'SUMMARY:Essay [draft] [HIS 210]',
      `URL;VALUE=URI:${url}`,
    );

  it('turns an all-day assignment into a deadline at 23:59', () => {
    expect(parseSnapshot(renderAssignment('https://canvas.example/a/7'))).toMatchObject({
      courses: [{ code: 'HIS 210' }],
      events: [],
      coursework: [
        {
          title: 'Essay [draft]',
          dueAt: Date.parse('2027-03-28T23:59+02:00'),
          sourceUrl: 'https://canvas.example/a/7',
        },
      ],
    });
  });

  it('omits a link that is no web address', () => {
    expect(
      parseSnapshot(renderAssignment('javascript:void(0)')).coursework[0].sourceUrl,
    ).toBeNull();
  });

  it('keeps a calendar event as an event', () => {
    const event = renderClass('Final exam [HIS 210]', 'UID:event-calendar-event-9');

    expect(parseSnapshot(event).events).toMatchObject([
      { kind: 'exam', title: 'Final exam', courseExternalId: 'his 210' },
    ]);
  });
});
