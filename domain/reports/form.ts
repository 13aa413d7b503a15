import { z } from 'zod';
import { recordFields } from '../records';
import { addMonths } from '../time';

const LONGEST_YEARS = 20;

export const dayRangeForm = z
  .object({ from: recordFields.day, to: recordFields.day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Choose a last day that is not before the first.' })
  .refine(({ from, to }) => to < addMonths(from, 12 * LONGEST_YEARS), {
    path: ['to'],
    error: `A report covers at most ${LONGEST_YEARS} years.`,
  });
