import {
  type Author,
  type Change,
  type CommandContext,
  nextInSeries,
  shopDay,
  withMergedVehicles,
  writeRefusal,
} from '@baytill/domain';
import { newId } from '../../devices/newId';
import type { Reader } from '../../storage/Reader';
import { assertUnlocked } from '../selectors/people';
import { selectAuthor, selectShop } from '../selectors/session';
import type { AppThunk, RootState } from '../types';

/**
 * Gathers a domain command's input and runs it. `read` and `state` are as of
 * its turn to write. Use only that `read` in here: any other waits for this commit.
 */
export type Command = (ctx: CommandContext, from: { read: Reader; state: RootState }) => Change[] | Promise<Change[]>;

/** The one write path. Resolves, with the stored records, only once they and their ops are on disk. */
export const commit =
  (command: Command, { as }: { as?: Author } = {}): AppThunk<Promise<Change[]>> =>
  async (_dispatch, getState, { devices, shop: open }) => {
    assertUnlocked(getState());
    const { db, worker } = open!;
    const author = as ?? selectAuthor(getState());
    const basics = {
      now: new Date(devices.clock.now() + db.sync.clockOffset).toISOString(),
      newId: () => newId(devices),
    };
    const saved = await db.commit({
      ...basics,
      authorId: author.id,
      refusal: (change, stored) => writeRefusal(author.role, change, selectShop(getState()), stored),
      async decide(read, counters) {
        const state = getState();
        const shop = selectShop(state);
        const { device } = state.profile;
        const ctx: CommandContext = {
          ...basics,
          day: shopDay(basics.now, shop.timeZone),
          shop,
          author,
          device,
          nextNumber: series => nextInSeries(counters, series, device.prefix),
        };
        return withMergedVehicles(await command(ctx, { read, state }), state.records.Vehicle);
      },
    });
    worker.changed();
    return saved;
  };

/** Reads history that the store does not hold. */
export const readStored =
  <T>(load: (read: Reader) => Promise<T>): AppThunk<Promise<T>> =>
  (_dispatch, _getState, { shop }) =>
    shop!.db.aheadOfPulls(load(shop!.db.read));
