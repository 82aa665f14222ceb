export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FEED_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_FEED_OCCURRENCE_COUNT = 20_000;
export const MAX_PORTAL_RESPONSE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 100;

// firestore.rules enforces the same lengths.
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 4000;
