export type FeedError = 'not-icalendar' | 'truncated' | 'too-large' | 'too-many-events';

/** Ends the parsing of a feed. `parseCalendarFeed` converts it into a result. */
export class FeedParseError extends Error {
  override readonly name = 'FeedParseError';
  readonly code: FeedError;

  constructor(code: FeedError, message: string) {
    super(message);
    this.code = code;
  }
}
