import { getGreekDay } from '../../../src/domain/greekDay';

test.each([
  ['00:02 in summer', '2026-06-30T21:02:00Z', '2026-07-01'],
  ['23:58 in summer', '2026-06-30T20:58:00Z', '2026-06-30'],
  ['00:02 in winter', '2026-12-31T22:02:00Z', '2027-01-01'],
  ['23:58 in winter', '2026-12-31T21:58:00Z', '2026-12-31'],
])('Athens at %s, which is %s, is on %s', (_, time, day) => {
  expect(getGreekDay(Date.parse(time))).toBe(day);
});
