export function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** Later than `previous` even when the clock has moved back, so that the newer edit wins. */
export function getUpdatedAt(now: number, previous: string | null | undefined): string {
  return toTimestamp(previous ? Math.max(now, Date.parse(previous) + 1) : now);
}
