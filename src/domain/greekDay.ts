/** Returns the calendar day in Athens as `YYYY-MM-DD`, whatever the phone's time zone. */
export function getGreekDay(epochMs: number): string {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Europe/Athens',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(epochMs)
    .split('/');
  return `${year}-${month}-${day}`;
}
