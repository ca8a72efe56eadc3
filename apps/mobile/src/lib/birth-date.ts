import { birthDateSchema, formatIst } from '@crowd/core';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { problemWith } from './field-problem';

/** Day first, as in India, unless the year leads or the month is a word. */
const SHAPES: [shape: RegExp, pattern: string][] = [
  [/^\d{8}$/, 'ddMMyyyy'],
  [/^\d\d? \d\d? \d{4}$/, 'd M yyyy'],
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d\d? [a-z]{3} \d{4}$/, 'd MMM yyyy'],
  [/^[a-z]{3} \d\d? \d{4}$/, 'MMM d yyyy'],
];

type TypedBirthDate = { date: string; spelled: string } | { problem: string };

/** `date` is YYYY-MM-DD. `spelled` is shown back, so that a swapped day and month are seen. */
export function readBirthDate(typed: string, now: number): TypedBirthDate {
  const text = typed
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/([a-z]{3})[a-z]*/, ' $1 ')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  const pattern = SHAPES.find(([shape]) => shape.test(text))?.[1];
  if (!pattern) return { problem: 'Enter the day, month and full year, like 14/03/2001' };

  const day = parse(text, pattern, 0);
  if (!isValid(day))
    return { problem: 'That date doesn’t exist. The day goes first, then the month' };
  const date = format(day, 'yyyy-MM-dd');
  if (date > formatIst(now, 'yyyy-MM-dd')) return { problem: 'That date is in the future' };
  const problem = problemWith(birthDateSchema, date);
  return problem ? { problem } : { date, spelled: format(day, 'd MMMM yyyy') };
}
