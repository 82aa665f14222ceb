export interface CourseKey {
  term: string;
  subject: string;
  courseNumber: string;
}

/** The course is part of the key because a lookup by an unknown CRN can cause an HTTP 500. */
export interface SectionKey extends CourseKey {
  courseReferenceNumber: string;
}

export function getCourseCode({ subject, courseNumber }: CourseKey): string {
  return `${subject} ${courseNumber}`;
}

export function formatCourseId({ term, subject, courseNumber }: CourseKey): string {
  return `${term}:${subject}:${courseNumber}`;
}

export function formatSectionId(section: SectionKey): string {
  return `${formatCourseId(section)}:${section.courseReferenceNumber}`;
}

/** Accepts the id of a course or of one of its sections. */
export function parseCourseId(externalId: string): CourseKey | null {
  const [term, subject, courseNumber] = externalId.split(':');
  return term && subject && courseNumber ? { term, subject, courseNumber } : null;
}

export function parseSectionId(externalId: string): SectionKey | null {
  const course = parseCourseId(externalId);
  const courseReferenceNumber = externalId.split(':')[3] ?? '';
  return course && /^\d{1,5}$/.test(courseReferenceNumber)
    ? { ...course, courseReferenceNumber }
    : null;
}
