import { groupBy } from '../../import/groupBy';
import { MAX_FEED_OCCURRENCE_COUNT } from '../../model/limits';
import type { TimeRange } from '../../model/primitives';
import { selectLatestRevisions, type EventDefinition, type EventDetails } from './eventDefinition';
import type { Period } from './eventSchedule';
import { FeedParseError } from './FeedParseError';
import { createPeriodLookup, isNearRange, listPeriods } from './listPeriods';
import type { SpendSteps } from './stepBudget';
import { convertWallTime, getEpochMs, type ZonedTime } from './zonedTime';

export interface Occurrence extends Period {
  uid: string | null;
  /** True when `uid` belongs to one event or series. */
  hasUniqueUid: boolean;
  /** The start that the series gives this occurrence; null for a single event. */
  originalStart: ZonedTime | null;
  details: EventDetails;
}

interface Override extends EventDefinition {
  recurrenceId: ZonedTime;
}

/** A VEVENT without RECURRENCE-ID. */
interface Series extends EventDefinition {
  periods: Period[];
}

/** The VEVENTs of one UID. Only a feed that violates RFC 5545 has several series in it. */
interface UidGroup {
  uid: string | null;
  seriesList: Series[];
  overrides: Override[];
}

type OccurrenceValues = Omit<Occurrence, 'uid' | 'hasUniqueUid'>;

function inheritDetails(override: EventDetails, series: EventDetails | undefined): EventDetails {
  if (series === undefined) return override;
  return {
    ...override,
    title: override.title || series.title,
    categories: override.categories.length > 0 ? override.categories : series.categories,
    cancelled: override.cancelled || series.cancelled,
  };
}

/** `futureOverrides` is sorted latest first. */
function applyFutureOverride(
  period: Period,
  details: EventDetails,
  futureOverrides: Override[],
): OccurrenceValues {
  const { start } = period;
  const override = futureOverrides.find(
    ({ recurrenceId }) => getEpochMs(recurrenceId) <= getEpochMs(start),
  );
  if (override === undefined) return { ...period, originalStart: start, details };
  const shiftMs =
    convertWallTime(override.schedule.start, start.zone) -
    convertWallTime(override.recurrenceId, start.zone);
  return {
    start: { ...start, wallTimeMs: start.wallTimeMs + shiftMs },
    duration: override.schedule.duration,
    originalStart: start,
    details: inheritDetails(override.details, details),
  };
}

/** Pairs each EXDATE or RECURRENCE-ID in `references` with the periods that it refers to. */
function resolveReferences(
  references: ZonedTime[],
  { schedule, periods }: Series,
  range: TimeRange,
  spendSteps: SpendSteps,
): [ZonedTime, Period][] {
  if (references.length === 0) return [];
  const findPeriods = createPeriodLookup(periods, schedule);
  return references
    .filter((start) => isNearRange({ start, duration: schedule.duration }, range))
    .flatMap((reference) => {
      const referencedPeriods = findPeriods(reference);
      spendSteps(referencedPeriods.length);
      return referencedPeriods.map((period): [ZonedTime, Period] => [reference, period]);
    });
}

function resolveGroup(
  { seriesList, overrides }: UidGroup,
  range: TimeRange,
  spendSteps: SpendSteps,
): OccurrenceValues[] {
  const futureOverrides = overrides
    .filter((override) => override.overridesFuture)
    .sort((first, second) => second.recurrenceId.wallTimeMs - first.recurrenceId.wallTimeMs);
  const recurrenceIds = overrides.map((override) => override.recurrenceId);
  const originalStarts = new Map<ZonedTime, ZonedTime>();

  const regularOccurrences = seriesList.flatMap((series) => {
    const { schedule, periods, details } = series;
    spendSteps(overrides.length + periods.length * futureOverrides.length);
    const remainingPeriods = new Set(periods);
    const references = [...schedule.exclusions, ...recurrenceIds];
    for (const [reference, period] of resolveReferences(references, series, range, spendSteps)) {
      remainingPeriods.delete(period);
      originalStarts.set(reference, period.start);
    }
    const isRecurring = schedule.rules.length + schedule.additions.length > 0;
    return [...remainingPeriods].map((period) =>
      isRecurring
        ? applyFutureOverride(period, details, futureOverrides)
        : { ...period, originalStart: null, details },
    );
  });

  const overriddenOccurrences = overrides
    .filter(({ schedule }) => isNearRange(schedule, range))
    .map(({ schedule, recurrenceId, details }) => ({
      start: schedule.start,
      duration: schedule.duration,
      originalStart: originalStarts.get(recurrenceId) ?? recurrenceId,
      details: inheritDetails(details, seriesList[0]?.details),
    }));
  return [...regularOccurrences, ...overriddenOccurrences];
}

/** The occurrences that can overlap `range`. They are counted before any is converted to an instant. */
export function listOccurrences(
  definitions: EventDefinition[],
  range: TimeRange,
  spendSteps: SpendSteps,
): Occurrence[] {
  const groups: UidGroup[] = [];
  let occurrenceCount = 0;
  for (const revisions of groupBy(
    definitions,
    (definition) => definition.uid ?? definition,
  ).values()) {
    const group: UidGroup = { uid: revisions[0].uid, seriesList: [], overrides: [] };
    for (const definition of selectLatestRevisions(revisions)) {
      const { recurrenceId } = definition.schedule;
      const periods = listPeriods(definition.schedule, range, spendSteps);
      if (recurrenceId === null) group.seriesList.push({ ...definition, periods });
      else group.overrides.push({ ...definition, recurrenceId });
      occurrenceCount += periods.length;
      if (occurrenceCount > MAX_FEED_OCCURRENCE_COUNT) {
        throw new FeedParseError(
          'too-many-events',
          `Feed exceeds ${MAX_FEED_OCCURRENCE_COUNT} occurrences`,
        );
      }
    }
    groups.push(group);
  }

  return groups.flatMap((group) => {
    const { uid } = group;
    const hasUniqueUid = uid !== null && group.seriesList.length <= 1;
    return resolveGroup(group, range, spendSteps).map((values) => ({
      ...values,
      uid,
      hasUniqueUid,
    }));
  });
}
