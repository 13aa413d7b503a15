import type { AnyRecord, Change, Entity } from '../records';

/** One record's new state, on its way to the server. A delete carries the body too. */
export interface SyncOp {
  id: string;
  entity: Entity;
  entityId: string;
  op: 'upsert' | 'delete';
  payload: AnyRecord;
  clientTime: string;
  /** The ops of one action share it, travel in one batch and get one verdict. */
  groupId?: string;
}

export interface OpResult {
  id: string;
  status: 'accepted' | 'rejected';
  message?: string;
}

export interface PushReply {
  results: OpResult[];
}

/** What a device tells the server with each pull, for the owner's list of devices. */
export interface PullRequest {
  since?: string;
  pending: number;
  failed: number;
}

export interface PullReply {
  /** May hold entities that this version does not know. A device stores those too. */
  changes: Change[];
  /** Opaque to devices. */
  cursor: string;
  hasMore: boolean;
  /** Changes when the server is restored from a backup. An older epoch's cursor is answered from the start. */
  epoch: string;
  serverTime: string;
  /** During a pull from the start: which part is being sent, and how much of the whole is done, from 0 to 1. */
  firstPull?: { stage: 'working_set' | 'history'; done: number };
}
