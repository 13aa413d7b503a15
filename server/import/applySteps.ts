import { recordProblem, recordsOf } from '@baytill/domain';
import type { Db } from '../db/tables';
import { findRecords, withShopLock, writeRecords } from '../sync/recordStore';
import { inTurns } from '../inTurns';
import { applyEdit, type Edit } from './plan/edits';

const STEPS_PER_TRANSACTION = 250;

/** Starts from the records as they are now, as devices may have written since the plan was made. */
async function storeEdits(trx: Db, shopId: string, edits: Edit[]): Promise<void> {
  const plates = edits.flatMap(({ ifNew }) => ('plateNorm' in ifNew && ifNew.plateNorm) || []);
  const found = await findRecords(trx, shopId, { refs: edits, links: plates });
  const stored = new Map(found.map(({ record }) => [record.id, record]));
  const platesTaken = new Set(
    recordsOf(found, 'Vehicle').flatMap(vehicle => (vehicle.deleted ? [] : vehicle.plateNorm)),
  );
  const now = new Date().toISOString();
  const changes = edits
    .flatMap(edit => applyEdit(edit, stored.get(edit.id), now))
    .filter(
      ({ entity, record }) => entity !== 'Vehicle' || stored.has(record.id) || !platesTaken.has(record.plateNorm),
    );
  const invalid = changes.map(({ entity, record }) => recordProblem(entity, record)).find(Boolean);
  if (invalid) {
    throw new Error(invalid);
  }
  await writeRecords(trx, shopId, changes);
}

/** Each transaction is short, so a till that pushes a sale waits for one at most. */
export async function applySteps(
  db: Db,
  shopId: string,
  steps: Edit[][],
  onStored: (trx: Db, count: number) => Promise<unknown>,
): Promise<void> {
  for await (const part of inTurns(steps, STEPS_PER_TRANSACTION)) {
    await withShopLock(db, shopId, async trx => {
      await storeEdits(trx, shopId, part.flat());
      await onStored(trx, part.length);
    });
  }
}
