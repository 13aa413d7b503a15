import { sumOf } from '../money';
import { compareText } from '../search';
import { AGE_NAMES, ageDebts, type Settlement } from './settlement';

export interface DuesRow {
  /** The customer's. */
  id: string;
  dues: number;
  ages: number[];
}

export interface DuesList {
  /** The largest debt first, and customers in credit last. */
  rows: DuesRow[];
  owed: number;
  ages: number[];
  credit: number;
  depositsHeld: number;
}

/** Every account that is not square, aged on `day`. */
export function listDues(accounts: readonly (Settlement & { id: string })[], day: string): DuesList {
  const rows = accounts
    .filter(({ dues }) => dues !== 0)
    .map(({ id, dues, debts }) => ({ id, dues, ages: ageDebts(debts, day) }))
    .sort((a, b) => b.dues - a.dues || compareText(a.id, b.id));
  return {
    rows,
    owed: sumOf(rows, ({ dues }) => Math.max(0, dues)),
    ages: AGE_NAMES.map((_, age) => sumOf(rows, row => row.ages[age]!)),
    credit: sumOf(accounts, ({ credit }) => credit),
    depositsHeld: sumOf(accounts, ({ depositsHeld }) => depositsHeld),
  };
}
