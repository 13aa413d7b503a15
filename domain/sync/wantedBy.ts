import { type Change, type Entity, isFinishedSale, type Sale } from '../records';
import { customerOf } from './links';
import type { ReadOp } from './readOps';
import { recordKey } from './settle';
import type { Wanted } from './ShopView';

type Maybe = string | null | undefined;

export const originEntity = ({ source }: Pick<Sale, 'source'>) => (source === 'work_order' ? 'WorkOrder' : 'Sale');

/** All that judging these ops reads, unless they meet a conflict. It follows from the ops alone. */
export function wantedBy(groups: readonly ReadOp[][], shopId: string): Required<Wanted> {
  const refs = new Map<string, { entity: Entity; id: string }>();
  const links = new Set<string>();
  const customerIds = new Set<string>();
  const ref = (entity: Entity, id: Maybe) => id && refs.set(recordKey(entity, id), { entity, id });
  const link = (to: Maybe) => to && links.add(to);

  function around({ entity, record }: Change): unknown {
    switch (entity) {
      case 'Customer':
        return record.deleted && customerIds.add(record.id);
      case 'Vehicle':
        return link(record.plateNorm);
      case 'WorkOrder':
        return record.saleId && link(record.id);
      case 'WorkOrderLine':
        return ref('WorkOrder', record.orderId);
      case 'Sale':
        ref(originEntity(record), record.originId);
        return link(isFinishedSale(record) ? record.originId : record.id);
      case 'Refund':
        ref('Sale', record.saleId);
        return link(record.saleId);
      case 'Payment':
        ref('Sale', record.saleId);
        return ref('Refund', record.refundId);
    }
  }

  ref('Shop', shopId);
  for (const { target, change } of groups.flat()) {
    if (target) {
      ref(target.entity, target.id);
    }
    if (change) {
      ref('Customer', customerOf(change));
      around(change);
    }
  }
  return { refs: [...refs.values()], links: [...links], customerIds: [...customerIds] };
}
