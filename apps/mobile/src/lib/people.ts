/** "1 person" or "12 people", from a count or an average. */
export function describePeople(count: number): string {
  const whole = Math.round(count);
  return `${whole} ${whole === 1 ? 'person' : 'people'}`;
}
