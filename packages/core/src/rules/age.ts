import { formatIst } from '../time';

export const ADULT_AGE = 18;

/** `birthDate` is YYYY-MM-DD. Comparing as text makes 29 February count from 1 March. */
export function isAdult(birthDate: string, now: number): boolean {
  const year = Number(birthDate.slice(0, 4)) + ADULT_AGE;
  const today = formatIst(now, 'yyyy-MM-dd');
  return year <= Number(today.slice(0, 4)) && `${year}${birthDate.slice(4)}` <= today;
}
