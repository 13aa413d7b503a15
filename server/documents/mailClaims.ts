import type { Mail } from '@baytill/domain';
import { type Generated, sql } from 'kysely';
import { inSeconds } from '../db/clock';
import type { Db } from '../db/tables';
import { withShopLock, writeRecords } from '../sync/recordStore';

declare module '../db/tables' {
  interface Tables {
    /** A row outlives its mail's delivery, so that an instance with a stale view cannot claim it afresh. */
    mail_claims: {
      shop_id: string;
      id: string;
      tries: Generated<number>;
      first_try_at: Generated<Date>;
      held_until: Date;
      handed_over: Generated<boolean>;
    };
  }
}

/** One instance's sole right to send one mail. It lapses if the instance dies. */
export interface Claim {
  shopId: string;
  mail: Mail;
  /** Counts this one. */
  tries: number;
  firstTryAt: Date;
  /** An earlier try began to give it to the mail server, and was never heard of again. */
  handedOver: boolean;
  /** When the database was last put back from a backup. */
  restoredAt: Date | null;
}

const CLAIM_SECONDS = 300;

/** Claims the unsent mail that has been tried least. Of two instances that pick the same, one gets nothing. */
export async function claimMail(db: Db): Promise<Claim | undefined> {
  const { rows } = await sql<Claim>`
    with next as (
      select shop_id, id, body from records left join mail_claims using (shop_id, id)
      where entity = 'Mail' and body ->> 'delivery' is null and (held_until is null or held_until < now())
      order by tries nulls first, seq limit 1
    ), claimed as (
      insert into mail_claims (shop_id, id, held_until) select shop_id, id, ${inSeconds(CLAIM_SECONDS)} from next
      on conflict (shop_id, id) do update set held_until = excluded.held_until, tries = mail_claims.tries + 1
        where mail_claims.held_until < now()
      returning *
    )
    select shops.id as "shopId", body as mail, tries, first_try_at as "firstTryAt",
      handed_over as "handedOver", restored_at as "restoredAt"
    from next, claimed join shops on shops.id = claimed.shop_id
  `.execute(db);
  return rows[0];
}

/** Throws if the claim has lapsed and passed to another instance. */
const updateClaim = (db: Db, { shopId, mail, tries }: Claim, seconds: number, handedOver: boolean) =>
  db
    .updateTable('mail_claims')
    .set({ held_until: inSeconds(seconds), handed_over: handedOver })
    .where(where => where.and({ shop_id: shopId, id: mail.id, tries }))
    .returning('id')
    .executeTakeFirstOrThrow();

export const noteHandOver = (db: Db, claim: Claim) => updateClaim(db, claim, CLAIM_SECONDS, true);

/** For a mail that is known not to have left. */
export const tryAgainIn = (db: Db, claim: Claim, seconds: number) => updateClaim(db, claim, seconds, false);

/** Marks the mail's record, which takes the outcome to every device. */
export const closeClaim = (db: Db, claim: Claim, failure?: string) =>
  withShopLock(db, claim.shopId, async trx => {
    await noteHandOver(trx, claim);
    const delivery = { state: failure ? 'failed' : 'sent', at: new Date().toISOString(), message: failure } as const;
    await writeRecords(trx, claim.shopId, [{ entity: 'Mail', record: { ...claim.mail, delivery } }]);
  });
