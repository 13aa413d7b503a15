import type { Tender } from '@baytill/domain';
import { readReceipt } from '../../storage/queries/receipts';
import type { StackRoutes } from '../../types/routes';
import type { Checkout } from '../selectors/checkout';
import type { AppThunk } from '../types';
import { finishPayment } from './checkout';
import { readStored } from './commit';

/** Reads a receipt before its screen opens, which is then drawn once. The screen reports a read that fails. */
export const withReceipt = (params: StackRoutes['Receipt']) =>
  readStored(async read => ({
    ...params,
    asOpened: await readReceipt(read, params.kind, params.id).catch(() => undefined),
  }));

/** Records a payment and reads its receipt. */
export const finishWithReceipt =
  (checkout: Checkout, last?: Tender): AppThunk<Promise<StackRoutes['Receipt']>> =>
  (dispatch, _getState, { shop }) =>
    shop!.db.aheadOfPulls(
      dispatch(finishPayment(checkout, last)).then(receipt => dispatch(withReceipt({ ...receipt, fresh: true }))),
    );
