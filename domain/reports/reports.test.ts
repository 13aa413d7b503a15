import { chartOf } from './chart';
import { dayRangeForm } from './form';
import { daysIn } from '../time/periods';
import { reportOf } from './report';

const STYLE = { locale: 'en-GB', timeZone: 'Europe/London' };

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
