import type { Entity, Records } from '../records';
import { customerOf, linkOf } from './links';
import { changeKey, type Held, recordKey } from './settle';

/** Records to find by id, by `Links.link` or by `Links.customerId`. */
export interface Wanted {
  refs?: readonly { entity: Entity; id: string }[];
  links?: readonly string[];
  customerIds?: readonly string[];
}

/** One shop's stored state, locked for the length of a push. */
export interface ShopRecords {
  find(wanted: Wanted): Promise<Held[]>;
  /** Those of the ids that an earlier push accepted. */
  acceptedAmong(opIds: readonly string[]): Promise<string[]>;
}

const byLink = (link: string) => `link ${link}`;
const byCustomer = (id: string) => `customer ${id}`;

/** The records that a push has read, with what it has decided so far laid over them. */
export class ShopView {
  private readonly stored: ShopRecords;
  private readonly records = new Map<string, Held>();
  /** The keys of the records that have had each link or customer during this push. */
  private readonly related = new Map<string, Set<string>>();
  private readonly asked = new Set<string>();
  private readonly touched = new Set<string>();

  constructor(stored: ShopRecords) {
    this.stored = stored;
  }

  /** Reads only what was not asked for before. */
  async load({ refs = [], links = [], customerIds = [] }: Wanted): Promise<void> {
    const isFirstAsk = (key: string) => !this.asked.has(key) && this.asked.add(key);
    const missing = {
      refs: refs.filter(ref => isFirstAsk(recordKey(ref.entity, ref.id))),
      links: links.filter(link => isFirstAsk(byLink(link))),
      customerIds: customerIds.filter(id => isFirstAsk(byCustomer(id))),
    };
    if (missing.refs.length + missing.links.length + missing.customerIds.length > 0) {
      for (const held of await this.stored.find(missing)) {
        if (!this.records.has(changeKey(held))) {
          this.hold(held);
        }
      }
    }
  }

  held(entity: Entity, id: string): Held | undefined {
    return this.records.get(recordKey(entity, id));
  }

  get<E extends Entity>(entity: E, id: string | null | undefined): Records[E] | undefined {
    return id ? (this.held(entity, id)?.record as Records[E] | undefined) : undefined;
  }

  linked<E extends Entity>(entity: E, link: string): Records[E][] {
    return this.relatedBy(byLink(link)).flatMap(held =>
      held.entity === entity && linkOf(held) === link ? [held.record as Records[E]] : [],
    );
  }

  /** A customer's open orders, their deleted vehicles, and all that moves their balance. */
  ofCustomer(id: string): Held[] {
    return this.relatedBy(byCustomer(id)).filter(held => customerOf(held) === id);
  }

  put(held: Held): void {
    this.touched.add(this.hold(held));
  }

  /** The server's own change to a record. It keeps the stamp, so that it outranks no device's edit. */
  amend<E extends Entity>(entity: E, id: string, fields: Partial<Records[E]>): void {
    const held = this.held(entity, id)!;
    const record: Record<string, unknown> = held.record;
    if (Object.entries(fields).some(([field, value]) => record[field] !== value)) {
      this.put({ ...held, record: { ...record, ...fields } } as unknown as Held);
    }
  }

  /** Has a record sent out again though it did not change. */
  touch(entity: Entity, id: string): void {
    this.touched.add(recordKey(entity, id));
  }

  writes(): Held[] {
    return [...this.touched].flatMap(key => this.records.get(key) ?? []);
  }

  private relatedBy(name: string): Held[] {
    return [...(this.related.get(name) ?? [])].map(key => this.records.get(key)!);
  }

  private hold(held: Held): string {
    const key = changeKey(held);
    const [link, customerId] = [linkOf(held), customerOf(held)];
    for (const name of [link && byLink(link), customerId && byCustomer(customerId)]) {
      if (name) {
        this.related.set(name, (this.related.get(name) ?? new Set<string>()).add(key));
      }
    }
    this.records.set(key, held);
    return key;
  }
}
