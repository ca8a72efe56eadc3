import { describeAge, describePeople, expireLevel, isOpenAt, type PlaceSummary } from '@crowd/core';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { LEVEL_LOOKS } from '@/constants/levels';

/** "Indiranagar", or "100 Feet Road, Indiranagar" for a branch. */
export function describeWhere({ branch, area }: PlaceSummary): string {
  return branch && branch !== area ? `${branch}, ${area}` : area;
}

export function describeOpenNow({ hours }: PlaceSummary, now: number): string | null {
  if (!hours) return null;
  return isOpenAt(hours, now) ? 'Open now' : 'Closed';
}

export function describeCountAge({ lastCountAt }: PlaceSummary, now: number): string | null {
  return lastCountAt === null ? null : describeAge(Date.parse(lastCountAt), now);
}

/** For screen readers: "Toit, Pub, Packed, 96 people". */
export function describePlace(stored: PlaceSummary, now: number): string {
  const { name, category, level, medianCount } = expireLevel(stored, now);
  const words = [name, CATEGORY_LOOKS[category].word, LEVEL_LOOKS[level].word];
  if (medianCount !== null) words.push(describePeople(medianCount));
  return words.join(', ');
}
