import { MAX_FEED_OCCURRENCE_COUNT } from '../../model/limits';
import { FeedParseError } from './FeedParseError';

/** A step examines one day or time. An occurrence of a weekly rule takes 8, of a monthly rule 32. */
const MAX_STEP_COUNT = 50 * MAX_FEED_OCCURRENCE_COUNT;

/** Called before `stepCount` steps are done. Throws when they exceed the feed's budget. */
export type SpendSteps = (stepCount: number) => void;

/** Bounds the work for one feed, also for rules that never produce an occurrence. */
export function createStepBudget(): SpendSteps {
  let totalStepCount = 0;
  return (stepCount) => {
    totalStepCount += stepCount;
    if (totalStepCount > MAX_STEP_COUNT) {
      throw new FeedParseError('too-many-events', `Expansion exceeds ${MAX_STEP_COUNT} steps`);
    }
  };
}
