export interface Interval {
  start: number;
  end: number;
}

export interface Lane {
  laneIndex: number;
  /** The number of lanes in the group of directly or indirectly overlapping intervals. */
  laneCount: number;
}

/** Puts overlapping intervals in different lanes. Earlier entries of `intervals` get lower ones. */
export function assignLanes<Item extends Interval>(intervals: Item[]): (Item & Lane)[] {
  const lanes: Item[][] = [];
  const assigned = intervals.map((item) => {
    const freeIndex = lanes.findIndex((lane) =>
      lane.every(({ start, end }) => end <= item.start || start >= item.end),
    );
    const laneIndex = freeIndex === -1 ? lanes.length : freeIndex;
    (lanes[laneIndex] ??= []).push(item);
    return { item, laneIndex };
  });
  return assigned.map(({ item, laneIndex }) => ({ ...item, laneIndex, laneCount: lanes.length }));
}

/** Splits `intervals`, which are ordered by start, wherever none of them is in progress. */
export function groupOverlapping<Item extends Interval>(intervals: Item[]): Item[][] {
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const interval of intervals) {
    if (interval.start >= groupEnd) groups.push([]);
    groups.at(-1)?.push(interval);
    groupEnd = Math.max(groupEnd, interval.end);
  }
  return groups;
}
