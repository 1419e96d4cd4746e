/** An edit must win over the version that it replaces, even when that version's clock was ahead. */
export function getNextUpdatedAt(
  previous: { updatedAt: number } | undefined,
  epochMs: number,
): number {
  return previous ? Math.max(epochMs, previous.updatedAt + 1) : epochMs;
}
