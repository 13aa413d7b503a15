import type { Entity, Records } from '../records';
import { customerOf, linkOf } from './links';
import type { Held } from './settle';

/** Records to find by id, by `Links.link` or by `Links.customerId`, and ops that may have been accepted before. */
export interface Wanted {
  refs?: readonly { entity: Entity; id: string }[];
  links?: readonly string[];
  customerIds?: readonly string[];
  opIds?: readonly string[];
}

export interface Found {
  held: Held[];
  /** Those of the op ids that an earlier push accepted. */
  accepted: string[];
}

/** Reads one shop's stored state. */
export type ShopReader = (wanted: Required<Wanted>) => Promise<Found>;

/** A record that was asked for. It is empty if the shop has no such record. */
interface Slot {
  held: Held | undefined;
}

const byLink = (link: string) => `link ${link}`;
const byCustomer = (id: string) => `customer ${id}`;

/** The records that a judge has read, with what it has decided so far laid over them. */
export class ShopView {
  readonly acceptedOps = new Set<string>();
  private readonly read: ShopReader;
  private readonly slots: { [E in Entity]?: Map<string, Slot> } = {};
  /** The records that have had each link or customer at any time in this view. */
  private readonly related = new Map<string, Set<Slot>>();
  private readonly asked = new Set<string>();
  private readonly touched = new Set<Slot>();

  constructor(read: ShopReader) {
    this.read = read;
  }

  /** Reads only the records that were not asked for before. */
  async load({ refs = [], links = [], customerIds = [], opIds = [] }: Wanted): Promise<void> {
    const missing = {
      refs: refs.filter(({ entity, id }) => !this.slots[entity]?.has(id) && this.slot(entity, id)),
      links: links.filter(link => this.isFirstAsk(byLink(link))),
      customerIds: customerIds.filter(id => this.isFirstAsk(byCustomer(id))),
      opIds,
    };
    if (Object.values(missing).some(list => list.length > 0)) {
      const found = await this.read(missing);
      found.accepted.forEach(id => this.acceptedOps.add(id));
      found.held.filter(({ entity, record }) => !this.held(entity, record.id)).forEach(held => this.hold(held));
    }
  }

  held(entity: Entity, id: string): Held | undefined {
    return this.slots[entity]?.get(id)?.held;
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
    this.touched.add(this.slot(entity, id));
  }

  /** The records put or touched since this was last called. */
  takeWrites(): Held[] {
    const writes = [...this.touched].map(slot => slot.held).filter(held => held !== undefined);
    this.touched.clear();
    return writes;
  }

  private isFirstAsk(name: string): boolean {
    return this.asked.size < this.asked.add(name).size;
  }

  private slot(entity: Entity, id: string): Slot {
    const slots = (this.slots[entity] ??= new Map());
    let slot = slots.get(id);
    if (!slot) {
      slot = { held: undefined };
      slots.set(id, slot);
    }
    return slot;
  }

  private relatedBy(name: string): Held[] {
    return [...(this.related.get(name) ?? [])].map(slot => slot.held!);
  }

  private hold(held: Held): Slot {
    const slot = this.slot(held.entity, held.record.id);
    const [link, customerId] = [linkOf(held), customerOf(held)];
    for (const name of [link && byLink(link), customerId && byCustomer(customerId)]) {
      if (name) {
        this.related.set(name, (this.related.get(name) ?? new Set<Slot>()).add(slot));
      }
    }
    slot.held = held;
    return slot;
  }
}
