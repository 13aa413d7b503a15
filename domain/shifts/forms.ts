import { z } from 'zod';
import type { MoneyStyle } from '../money';
import * as typed from '../typed';

export const openShiftForm = (style: MoneyStyle) => z.object({ openingFloat: typed.amount(style) });

export const closeShiftForm = (style: MoneyStyle) => z.object({ counted: typed.amount(style) });

export const cashMovementForm = (style: MoneyStyle) =>
  z.object({ amount: typed.positiveAmount(style), reason: typed.reason });
