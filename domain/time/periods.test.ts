import { REPORT_PERIODS, stepRange } from './periods';

test('named periods cross month and year ends', () => {
  expect(REPORT_PERIODS['Last month']('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(REPORT_PERIODS['Last 7 days']('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(REPORT_PERIODS['Last 12 months']('2027-01-03')).toEqual({ from: '2026-02-01', to: '2027-01-03' });
});

test.each([
  ['2027-03-01', '2027-03-01', '2027-02-28', '2027-02-28'],
  ['2027-03-02', '2027-03-08', '2027-02-23', '2027-03-01'],
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
])('%s to %s steps back to %s to %s, and on again', (from, to, earlierFrom, earlierTo) => {
  const earlier = stepRange({ from, to }, -1);
  expect(earlier).toEqual({ from: earlierFrom, to: earlierTo });
  expect(stepRange(earlier, 1)).toEqual({ from, to });
});
