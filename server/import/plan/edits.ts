import { createHash } from 'node:crypto';
import { type AnyRecord, type Change, type Entity, type Records, stampAfter } from '@baytill/domain';

/** What an import wants of one record. Made twice, it changes nothing the second time. */
export interface Edit<E extends Entity = Entity> {
  entity: E;
  id: string;
  /** What the file says. An undefined field is left as it is stored. */
  fields: Partial<Records[E]>;
  /** The rest of the record, for when it is new. */
  ifNew: Partial<Records[E]>;
}

/** A name-based UUID: the same row always makes the same record, so an import that was cut off can be run again. */
export const derivedId = (shopId: string, ...identity: (string | number)[]) =>
  createHash('sha256')
    .update([shopId, ...identity].join('\n'))
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

// Absent, null and false all mean "not set".
const comparable = (value: unknown) => JSON.stringify(value ?? false);

/** The fields of an edit that differ from the stored record. */
export const differences = ({ fields }: Edit, stored: AnyRecord) =>
  Object.entries(fields).filter(
    ([field, value]) => value !== undefined && comparable(value) !== comparable(stored[field as keyof AnyRecord]),
  );

/** The record after the edit, or nothing if it already is so. */
export function applyEdit(edit: Edit, stored: AnyRecord | undefined, now: string): Change[] {
  const changed = stored
    ? differences(edit, stored)
    : Object.entries(edit.fields).filter(([, value]) => value !== undefined);
  const record = { ...(stored ?? edit.ifNew), ...Object.fromEntries(changed), id: edit.id };
  return stored && changed.length === 0
    ? []
    : [{ entity: edit.entity, record: { ...record, updatedAt: stampAfter(stored, now) } } as Change];
}
