import { showNumber } from '../numbering';
import { countOf } from '../phrases';
import type { AppliedDiscount, Change, Item, Records, Shop } from '../records';
import type { CatalogueEntity } from './commands';

type User = 'Item' | 'ServicePackage' | 'WorkOrder' | 'WorkOrderLine' | 'Sale';

/** The live records of one kind. Of orders and tickets, only the open ones. */
type All = <E extends User>(entity: E) => readonly Records[E][];

const NAMED_AT_MOST = 3;

/** "5 items (A, B, C and 2 more)" */
function listed(noun: string, names: readonly string[]): string[] {
  const more = names.length - NAMED_AT_MOST;
  const some = names.slice(0, NAMED_AT_MOST).join(', ') + (more > 0 ? ` and ${more} more` : '');
  return names.length === 0 ? [] : [`${countOf(names.length, noun)} (${some})`];
}

const itemsThat = (all: All, uses: (item: Item) => boolean) =>
  listed(
    'item',
    all('Item')
      .filter(uses)
      .map(item => item.name),
  );

function billsWith(all: All, id: string): string[] {
  const uses = (part: { itemId?: string | null; discount?: AppliedDiscount | null }) =>
    part.itemId === id || part.discount?.id === id;
  const orderIds = new Set(
    all('WorkOrderLine')
      .filter(uses)
      .map(line => line.orderId),
  );
  const orders = all('WorkOrder').filter(order => uses(order) || orderIds.has(order.id));
  const tickets = all('Sale').filter(ticket => uses(ticket) || ticket.lines.some(uses));
  const packages = all('ServicePackage').filter(({ lines }) => lines.some(uses));
  return [
    ...listed('open work order', orders.map(showNumber)),
    ...listed(
      'open ticket',
      tickets.map(ticket => ticket.ticketName || 'unnamed'),
    ),
    ...listed(
      'service package',
      packages.map(({ name }) => name),
    ),
  ];
}

const USES: Partial<Record<CatalogueEntity, { find(all: All, id: string): string[]; outcome: string }>> = {
  Item: { find: billsWith, outcome: 'Those lines stay as they are.' },
  Discount: { find: billsWith, outcome: 'It still applies there.' },
  Category: {
    find: (all, id) => itemsThat(all, item => item.categoryId === id),
    outcome: 'Its items stay on sale, with no category.',
  },
  ModifierGroup: {
    find: (all, id) => itemsThat(all, item => item.modifierGroupIds.includes(id)),
    outcome: 'Its options will no longer be offered.',
  },
  Tax: {
    find: (all, id) => itemsThat(all, item => item.taxId === id),
    outcome: 'Its items will be sold with no tax until you give them another.',
  },
};

/** What the owner should know before deleting a record: what uses it, and what will become of that. */
export function deletionWarning({ entity, record }: Change<CatalogueEntity>, shop: Shop, all: All): string {
  const { find, outcome } = USES[entity] ?? {};
  const uses = find?.(all, record.id) ?? [];
  return [
    uses.length > 0 && `It is used by ${uses.join(' and ')}. ${outcome}`,
    shop.defaultTaxId === record.id && 'New items will have no default tax.',
    'Past sales do not change.',
  ]
    .filter(Boolean)
    .join(' ');
}
