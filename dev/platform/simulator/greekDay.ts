const HOUR_MS = 3_600_000;
const MARCH = 2;
const OCTOBER = 9;

/** EU clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeTime(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/** Returns the calendar day in Athens at `time` (epoch milliseconds), as `YYYY-MM-DD`. */
export function getGreekDay(time: number): string {
  const year = new Date(time).getUTCFullYear();
  const isSummerTime =
    time >= getClockChangeTime(year, MARCH) && time < getClockChangeTime(year, OCTOBER);
  return new Date(time + (isSummerTime ? 3 : 2) * HOUR_MS).toISOString().slice(0, 10);
}
