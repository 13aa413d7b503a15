import { typed } from '@baytill/domain';
import { z } from 'zod';
import { type AdminCommand, readFlags, withDatabase } from '../admin/adminCommand';
import { createShop } from './createShop';

const given = typed.required('It is empty.');

const flagsSchema = z.object({
  name: given,
  currency: given,
  'time-zone': given,
  locale: given.optional(),
  'owner-email': typed.email,
  'owner-name': given,
  'owner-subject': given.optional(),
});

export const createShopCommand: AdminCommand = {
  usage:
    '--name N --currency EUR --time-zone Europe/Rome --owner-email E --owner-name N [--locale it-IT] [--owner-subject S]',
  async run(args) {
    const { flags } = readFlags(args, flagsSchema);
    const { shop, ownerId } = await withDatabase(db =>
      createShop(
        db,
        { name: flags.name, currency: flags.currency, timeZone: flags['time-zone'], locale: flags.locale },
        { email: flags['owner-email'], name: flags['owner-name'], authSubject: flags['owner-subject'] },
      ),
    );
    return { shopId: shop.id, ownerId };
  },
};
