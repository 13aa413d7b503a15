import { chartOf } from '../reports/chart';
import { dayRangeForm } from '../reports/form';
import { daysIn, REPORT_PERIODS, stepRange } from './periods';
import { reportOf } from '../reports/report';

const STYLE = { locale: 'en-GB', timeZone: 'Europe/London' };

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

test('a range that runs backwards or for too long is refused at its last day', () => {
  for (const from of ['2027-01-09', '1999-01-01']) {
    expect(dayRangeForm.safeParse({ from, to: '2027-01-08' }).error?.issues).toMatchObject([{ path: ['to'] }]);
  }
});

test.each([
  ['2027-01-01', 'hour', 15],
  ['2027-01-31', 'day', 31],
  ['2027-12-31', 'month', 12],
])('a chart up to %s is by %s and loses nothing', (to, by, count) => {
  const range = { from: '2027-01-01', to };
  const report = reportOf(daysIn(range).map(() => ({ sold: { net: 700 }, hours: { 9: 1000, 22: -300 } })));
  const chart = chartOf(report, range, STYLE);
  expect([chart.by, chart.bars.length]).toEqual([by, count]);
  expect(chart.bars.reduce((net, bar) => net + bar.amount, 0)).toBe(report.net);
});
