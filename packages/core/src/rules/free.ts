/** "Free tonight" runs out by itself, in a stored copy too. */
export function isFree({ freeUntil }: { freeUntil: string | null }, now: number): boolean {
  return freeUntil !== null && now < Date.parse(freeUntil);
}
