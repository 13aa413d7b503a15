import { z } from 'zod';

/** A long passcode cannot be guessed, so it still works once strangers have used up an account's tries. */
export const PASSCODE_DIGITS = { short: 6, long: 16 };

export const passcodeText = z.string().overwrite(text => text.replace(/[\s-]/g, ''));

export const passcodeForm = z.object({
  passcode: passcodeText.refine(
    text => /^\d+$/.test(text) && Object.values(PASSCODE_DIGITS).includes(text.length),
    'Enter all the digits from the e-mail.',
  ),
});
