const MS_PER_DAY = 86_400_000;

/** Returns the number of whole UTC days since the Unix epoch. */
export function getCurrentUtcDay(): number {
  return Math.floor(Date.now() / MS_PER_DAY);
}
