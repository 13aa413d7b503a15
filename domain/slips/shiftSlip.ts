import { formatMoney } from '../money';
import type { CashMovement, Shop } from '../records';
import type { Figure } from '../reports';
import { drawerWorking, type ShiftSummary, takingsSections } from '../shifts';
import { formatDateTime } from '../time';
import { fact, row, type Slip, slipOf, under, words } from './slip';

export function shiftSlip(
  shop: Shop,
  summary: ShiftSummary & { movements: readonly CashMovement[] },
  withSales: boolean,
): Slip {
  const { shift, sinceClose, movements } = summary;
  const figures = (rows: Figure[]) =>
    rows.map(({ label, amount, strong }) => row(label, formatMoney(amount, shop), strong ? 'strong' : 'plain'));
  const notClosed = shift.abandoned ? 'Abandoned' : 'Still open';
  return slipOf(
    [words('title', shop.name)],
    [
      words('heading', 'Shift summary'),
      fact('Device', shift.deviceName),
      row('Opened', formatDateTime(shift.openedAt, shop)),
      fact('Opened by', shift.userName),
      row('Closed', shift.closedAt ? formatDateTime(shift.closedAt, shop) : notClosed),
      fact('Closed by', shift.closedByName),
    ],
    [
      ...figures(drawerWorking(summary)),
      sinceClose !== 0 &&
        words('text', `Expected cash has changed by ${formatMoney(sinceClose, shop)} since the close.`),
    ],
    under(
      'Paid in and out',
      figures(
        movements.map(({ type, reason, amount }) => ({ label: reason, amount: type === 'pay_in' ? amount : -amount })),
      ),
    ),
    ...takingsSections(summary, withSales).map(({ title, rows }) => under(title, figures(rows))),
  );
}
