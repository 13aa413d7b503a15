import type { Entity, Role } from '@baytill/domain';
import type { ColumnType, Generated, Kysely } from 'kysely';

export interface Tables {
  shops: {
    id: string;
    seq: Generated<number>;
    epoch: string;
    retail_id: string | null;
    restored_at: Date | null;
    created_at: Generated<Date>;
  };
  users: {
    id: string;
    shop_id: string;
    auth_subject: string;
    email: string;
    name: string;
    role: Role;
    removed_at: Date | null;
  };
  devices: {
    id: string;
    shop_id: string;
    hardware_id: string;
    installation_id: string;
    name: string;
    prefix: string;
    /** The network that it was last heard from. */
    address: string;
    last_sync_at: Date | null;
    pending: Generated<number>;
    failed: Generated<number>;
  };
  sessions: { token_hash: string; user_id: string; device_id: string; last_used_at: Generated<Date> };
  passcodes: { user_id: string; asker: string; salt: string; hash: string; expires_at: Date; tries: number };
  records: {
    shop_id: string;
    entity: Entity;
    id: string;
    seq: number;
    op_id: string;
    body: ColumnType<unknown, string, string>;
    working: boolean;
    link: string | null;
    customer_id: string | null;
    parent_id: string | null;
    day: string | null;
  };
  accepted_ops: { shop_id: string; id: string };
}

export type Db = Kysely<Tables>;
