import type { EventFields } from '../../model/event';

type Format = NonNullable<EventFields['format']>;

/** Upper-case entries match only in upper case: "SE" is a seminar, "se" is a French word. */
const FORMAT_WORDS: [Format, string][] = [
  [
    'lecture',
    'lecture vorlesung föreläsning forelesning wykład hoorcollege LEC VO VL VU VI CM WYK',
  ],
  ['lab', 'lab laboratory labor praktikum laboration laboratorium PRA PR LU TP'],
  ['seminar', 'seminar proseminar seminarium séminaire SEM SE PS KON'],
  [
    'tutorial',
    'tutorial exercise exercises recitation übung tutorium övning ćwiczenia werkcollege TUT UE TD CW ĆW',
  ],
];
const FORMAT_BY_WORD = new Map(
  FORMAT_WORDS.flatMap(([format, words]) =>
    words.split(' ').map((word) => [word, format] as const),
  ),
);

const EXAM_WORD =
  /^(?:exam|examination|midterm|resit|(?:abschluss|modul|nach|teil|zwischen|wiederholungs)?(?:klausur|prüfung)|(?:om)?tentamen|eksamen|examen|partiel|egzamin|kolokwium)$/;
/** Next to an exam word, these name another event: "Exam review". */
const EXAM_RELATED_WORD =
  /^(?:review|prep|preparation|registration|revision|results|period|week|vorbereitung|anmeldung|einsicht)$/;
const EXAM_QUALIFIER = /^(?:final|written|oral|schriftliche|mündliche)$/;
const WORD = /[^\s,;:()[\]/–—-]+/g;

function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

function getWordFormat(word: string): Format | undefined {
  return FORMAT_BY_WORD.get(word) ?? FORMAT_BY_WORD.get(word.toLowerCase());
}

export function findFormat(text: string): Format | null {
  return listWords(text).map(getWordFormat).find(Boolean) ?? null;
}

export function isExamText(text: string): boolean {
  const words = listWords(text.toLowerCase());
  return (
    words.some((word) => EXAM_WORD.test(word)) &&
    !words.some((word) => EXAM_RELATED_WORD.test(word))
  );
}

/** "Final exam: Calculus" and "Calculus (Lecture)" give "Calculus". */
export function removeActivityWords(text: string): string {
  const isExam = isExamText(text);
  const isActivityWord = (word: string): boolean =>
    getWordFormat(word) !== undefined ||
    (isExam && (EXAM_WORD.test(word.toLowerCase()) || EXAM_QUALIFIER.test(word.toLowerCase())));
  // A number after an activity word counts the sessions: "Lecture 3".
  const tokens = text
    .replace(/([^\s(]+) \d{1,2}\b/g, (match, word: string) => (isActivityWord(word) ? word : match))
    .split(' ');
  const isName = tokens.map((token) => !listWords(token).every(isActivityWord));
  return tokens
    .slice(isName.indexOf(true), isName.lastIndexOf(true) + 1)
    .join(' ')
    .replace(/[,;:]$/, '');
}
