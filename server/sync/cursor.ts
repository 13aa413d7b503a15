import { HttpError } from '../http/errors';

/**
 * Where a device has got to. `live` follows new changes. A pull from the start
 * also walks what was there before: up through the working set, then down
 * through the history, newest first.
 */
export interface Cursor {
  epoch: string;
  live: number;
  stage: 'working_set' | 'history' | 'live';
  /** How far the stage has walked. */
  at: number;
  /** The shop's sequence number when the pull from the start began. */
  head: number;
}

export const encodeCursor = ({ epoch, live, stage, at, head }: Cursor) => [epoch, live, stage, at, head].join('.');

export function decodeCursor(text: string): Cursor {
  const match = /^([0-9a-f-]{36})\.(\d{1,15})\.(working_set|history|live)\.(\d{1,15})\.(\d{1,15})$/.exec(text);
  if (!match) {
    throw new HttpError(400, 'That is not a cursor from this server.');
  }
  const [, epoch, live, stage, at, head] = match;
  return { epoch: epoch!, live: Number(live), stage: stage as Cursor['stage'], at: Number(at), head: Number(head) };
}
