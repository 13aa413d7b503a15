import { z } from 'zod';
import * as f from './fields';

export const TENDER_NAMES = {
  cash: 'Cash',
  card: 'Card',
  on_account: 'On account',
  transfer: 'Bank transfer',
} as const;
export type TenderKind = keyof typeof TENDER_NAMES;

/** The tenders in which money really moves. */
export const MONEY_TENDERS = ['cash', 'card', 'transfer'] as const satisfies readonly TenderKind[];
export type MoneyTender = (typeof MONEY_TENDERS)[number];

const paymentFields = z.object({
  ...f.authored,
  shiftId: f.id,
  tender: z.enum(['cash', 'card', 'on_account', 'transfer']),
  purpose: z.enum(['sale', 'left_unpaid', 'dues', 'deposit', 'refund']),
  /** What was applied. Change is `tendered` less this. */
  amount: f.signedAmount,
  tendered: f.amount.nullish(),
  reference: f.label.nullish(),
  customerId: f.id.nullish(),
  saleId: f.id.nullish(),
  refundId: f.id.nullish(),
  /** The work order that a deposit is held for, or whose invoice went on account. */
  orderId: f.id.nullish(),
  /** An on-account tender that uses up the order's deposit. */
  fromDeposit: z.boolean().optional(),
  /** A correction is an opposite payment, then its replacement. Both name the original. */
  reversesId: f.id.nullish(),
  replacesId: f.id.nullish(),
  /** On a correction: when the first payment of its chain was made. */
  originalAt: f.instant.nullish(),
  /** The server's mark, copied from the duplicate sale or refund that this pays. */
  duplicateOf: f.id.nullish(),
});
export type Payment = z.infer<typeof paymentFields>;

/** Money taken against a customer's account rather than for a sale. */
export const isAgainstDues = ({ purpose }: Pick<Payment, 'purpose'>) => purpose === 'dues' || purpose === 'deposit';

/** An opposite payment, or the replacement that follows it. */
export const isCorrection = ({ reversesId, replacesId }: Payment) => Boolean(reversesId ?? replacesId);

export const paymentSchema = paymentFields
  .refine(p => p.tender !== 'on_account' || p.customerId, 'On account needs a customer')
  .refine(
    p => !isAgainstDues(p) || (p.customerId && p.tender !== 'on_account'),
    'Dues and deposits need a customer and real money',
  )
  .refine(p => isAgainstDues(p) || p.saleId, 'It needs a sale')
  .refine(p => p.purpose !== 'deposit' || p.orderId, 'A deposit needs a work order')
  .refine(p => p.purpose !== 'left_unpaid' || p.tender === 'on_account', 'What is left unpaid goes on account')
  .refine(p => (p.tendered ?? p.amount) >= p.amount, 'Less was tendered than applied');

/** Changes what a customer owes, outside any shift: opening dues and write-offs. */
export const adjustmentSchema = z.object({
  ...f.authored,
  customerId: f.id,
  amount: f.signedAmount,
  reason: f.text,
  /** The refunded sale whose write-off this takes back. */
  restoresSaleId: f.id.nullish(),
});
