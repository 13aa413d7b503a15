import {
  type AnyRecord,
  appliedDiscountSchema,
  type Author,
  type BillLine,
  type Change,
  type CommandContext,
  type Entity,
  isOpenShift,
  type Item,
  lineFromItem,
  type Records,
  type Role,
} from '@baytill/domain';
import { Dice } from '../Dice';
import type { ShopScript } from '../ShopScript';

/** A script with staff, dice, and a memory of each record's latest version. */
export class Garage {
  private readonly latest: Partial<Record<Entity, Map<string, AnyRecord>>> = {};

  constructor(
    readonly script: ShopScript,
    private readonly staff: Record<Role, Author>,
    readonly dice = new Dice(20_190_412),
  ) {}

  /** Runs a command as the person with that role. */
  run(role: Role, command: (ctx: CommandContext) => Change[]): Change[] {
    this.script.author = this.staff[role];
    const changes = this.script.run(command);
    changes.forEach(({ entity, record }) => (this.latest[entity] ??= new Map()).set(record.id, record));
    return changes;
  }

  /** The same, returning the id of its first record. */
  as = (...args: Parameters<Garage['run']>) => this.run(...args)[0]!.record.id;

  get = <E extends Entity>(entity: E, id: string | null | undefined) =>
    this.latest[entity]?.get(id ?? '') as Records[E];

  all = <E extends Entity>(entity: E) => [...(this.latest[entity]?.values() ?? [])] as Records[E][];

  named = <E extends 'Item' | 'Customer' | 'Discount' | 'ModifierGroup'>(entity: E, name: string) =>
    this.all(entity).find(record => record.name === name)!;

  get shift() {
    return this.all('Shift').find(isOpenShift)!;
  }

  /** Whole currency units as the shop's minor units. */
  money = (units: number) => Math.round(units * 10 ** this.script.shop.currencyDigits);

  discount = (name: string) => appliedDiscountSchema.parse(this.named('Discount', name));

  line = (name: string, qty: number) => this.lineOf(this.named('Item', name), qty);

  lineOf(item: Item, qty: number): BillLine {
    const links = { category: this.get('Category', item.categoryId), tax: this.get('Tax', item.taxId) };
    const modifiers = item.modifierGroupIds
      .map(id => this.get('ModifierGroup', id))
      .filter(group => group.required || this.dice.chance(0.5))
      .map(group => this.dice.pick(group.options));
    return { ...lineFromItem(this.script.newId(), item, links), qty, modifiers };
  }

  lines = (quantities: Record<string, number>) => Object.entries(quantities).map(entry => this.line(...entry));
}
