import { sumOf } from '../money';
import type { Shift } from '../records';
import { type Figure, salesWorking, type Takings, takingsOf, withTotal } from '../reports/takings';
import type { FixedTallies } from '../reports/tallies';

export interface ShiftSummary {
  shift: Shift;
  takings: Takings;
  /** The lines that sum to `expected`. */
  working: Figure[];
  expected: number;
  /** Counted less expected, once it has been counted. */
  difference?: number;
  /** How far late arrivals and corrections have moved expected cash since the close. */
  sinceClose: number;
}

/** A shift's figures, from its table in the `shiftTotals` index. */
export function summariseShift(shift: Shift, tallies: FixedTallies): ShiftSummary {
  const { received = 0, change = 0, pay_in: payIns = 0, pay_out: payOuts = 0, refunded = 0 } = tallies.drawer ?? {};
  const working = [
    { label: 'Opening float', amount: shift.openingFloat },
    { label: 'Cash received', amount: received },
    { label: 'Change given', amount: -change },
    { label: 'Paid in', amount: payIns },
    { label: 'Paid out', amount: -payOuts },
    { label: 'Cash refunds', amount: -refunded },
  ];
  const expected = sumOf(working, ({ amount }) => amount);
  return {
    shift,
    takings: takingsOf(tallies),
    working,
    expected,
    difference: typeof shift.counted === 'number' ? shift.counted - expected : undefined,
    sinceClose: expected - (shift.expected ?? expected),
  };
}

export const drawerWorking = ({ shift, working, difference }: ShiftSummary): Figure[] => [
  ...withTotal(working, 'Expected cash'),
  ...(difference === undefined
    ? []
    : [
        { label: 'Counted', amount: shift.counted ?? 0 },
        { label: 'Difference', amount: difference, strong: true },
      ]),
];

/** What was taken, to follow the drawer's working. Sales figures are a report, and so the owner's. */
export const takingsSections = ({ takings }: ShiftSummary, withSales: boolean): { title: string; rows: Figure[] }[] =>
  [
    { title: 'By tender', rows: takings.byTender.length > 0 ? withTotal(takings.byTender, 'All tenders') : [] },
    { title: 'Apart from sales', rows: takings.apart },
    { title: 'Sales', rows: withSales && takings.traded ? salesWorking(takings) : [] },
  ].filter(({ rows }) => rows.length > 0);
