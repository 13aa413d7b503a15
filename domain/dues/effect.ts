import { isAgainstDues, type Payment } from '../records';

/** What a payment adds to its customer's balance. Deposits count here; dues add back those still held. */
export function duesEffect(payment: Payment): number {
  if (payment.tender === 'on_account') {
    return payment.duplicateOf ? 0 : payment.amount;
  }
  // A duplicate charge sold nothing, so its money stands to the customer's credit.
  return isAgainstDues(payment) || payment.duplicateOf ? -payment.amount : 0;
}
