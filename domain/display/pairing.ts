import { z } from 'zod';
import { recordFields as f } from '../records';

export const PAIRING_MINUTES = 5;

/** Close codes: the display's credential is no longer good, and the till has no such display. */
export const DISPLAY_REFUSED = 4401;
export const DISPLAY_GONE = 4404;

export const pairingForm = z.object({
  code: z
    .string()
    .overwrite(text => text.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Enter the eight digits that the till shows.'),
});

export const pairingCodeSchema = z.object({ pairId: f.id, code: z.string() });
export type PairingCode = z.infer<typeof pairingCodeSchema>;

export const pairedDisplaySchema = z.object({ pairId: f.id, token: z.string(), shopName: f.label });
export type PairedDisplay = z.infer<typeof pairedDisplaySchema>;
