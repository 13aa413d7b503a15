import { z } from 'zod';
import { formatNumber } from '../money';
import { MONEY_TENDERS } from '../records';
import * as typed from '../typed';
import type { RefundableLine } from './preview';

/** How many of each line go back, by its id. Blank is none. */
const refundQuantities = (lines: readonly RefundableLine[], locale: string) =>
  z.object(
    Object.fromEntries(
      lines.map(({ line, left }) => [
        line.id,
        typed
          .orBlank(typed.decimal(locale))
          .transform(qty => qty ?? 0)
          .refine(qty => qty <= left, `Only ${formatNumber(left, locale)} left to refund.`),
      ]),
    ),
  );

export const refundForm = (lines: readonly RefundableLine[], locale: string) =>
  z.object({
    quantities: refundQuantities(lines, locale),
    reason: typed.reason,
    tender: z.enum(MONEY_TENDERS),
    reference: typed.label,
    restock: z.boolean(),
  });
