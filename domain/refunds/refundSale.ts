import { type Author, type CommandContext, newAuthored } from '../command';
import { showNumber } from '../numbering';
import { type Change, isFinishedSale, type MoneyTender, type Refund, type Shift } from '../records';
import { RuleError } from '../RuleError';
import type { Tender } from '../sales/tenders';
import { openShiftId } from '../shifts/openShift';
import { shopHour } from '../time';
import { previewRefund, type SaleStanding } from './preview';

interface RefundRequest {
  /** By the id of the sale's line. */
  quantities: Readonly<Record<string, number>>;
  reason: string;
  /** How any money goes back. */
  tender: MoneyTender;
  reference?: string | null;
  restock?: boolean;
  shift: Shift | undefined;
  /** Who is at the till. The owner is the author even where they only approved it. */
  servedBy?: Author;
}

/** Puts a written-off debt back for its refund to cancel, so dues stay as they are and no money goes out. */
const takeBackWriteOff = (ctx: CommandContext, refund: Refund, amount: number): Change => ({
  entity: 'Adjustment',
  record: {
    ...newAuthored(ctx),
    customerId: refund.customerId!,
    restoresSaleId: refund.saleId,
    amount,
    reason: `Write-off replaced by refund ${showNumber(refund)}`,
  },
});

/** The numbered refund and its negative payments, in the current shift and day. */
export function refundSale(ctx: CommandContext, standing: SaleStanding, request: RefundRequest): Change[] {
  const { sale } = standing;
  if (!isFinishedSale(sale)) {
    throw new RuleError('Only a finished sale can be refunded.');
  }
  const { toAccount, toWriteOff, asMoney, ...figures } = previewRefund(standing, request.quantities);
  if (figures.lines.length === 0) {
    throw new RuleError('Choose what to refund.');
  }
  if (!request.reason.trim()) {
    throw new RuleError('Enter a reason.', 'reason');
  }

  const shared = {
    saleId: sale.id,
    shiftId: openShiftId(request.shift),
    customerId: sale.customerId,
    // The server marks it too. This keeps the figures right until it has.
    duplicateOf: sale.duplicateOf,
  };
  const refund: Refund = {
    ...newAuthored(ctx),
    ...ctx.nextNumber('Refund'),
    ...shared,
    ...figures,
    saleNumber: showNumber(sale),
    customerName: sale.customerName,
    vehicleId: sale.vehicleId,
    plate: sale.plate,
    hour: shopHour(ctx.now, ctx.shop.timeZone),
    reason: request.reason,
    restock: request.restock,
    servedByName: request.servedBy?.id === ctx.author.id ? undefined : request.servedBy?.name,
  };
  const tenders: Tender[] = [
    { tender: 'on_account', amount: -toAccount - toWriteOff },
    { tender: request.tender, amount: -asMoney, reference: request.reference || undefined },
  ];
  return [
    { entity: 'Refund', record: refund },
    ...tenders
      .filter(({ amount }) => amount < 0)
      .map((tender): Change => ({
        entity: 'Payment',
        record: { ...newAuthored(ctx), ...shared, ...tender, purpose: 'refund', refundId: refund.id },
      })),
    ...(toWriteOff > 0 ? [takeBackWriteOff(ctx, refund, toWriteOff)] : []),
  ];
}
