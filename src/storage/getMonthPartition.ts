/** The UTC month of `epochMs`, as `yyyy-MM`. */
export function getMonthPartition(epochMs: number | null): string {
  return epochMs === null ? 'undated' : new Date(epochMs).toISOString().slice(0, 7);
}
