import { type Change, type Entity, isFinishedSale, type Sale } from '../records';
import { customerOf } from './links';
import type { ReadOp } from './readOps';
import type { Wanted } from './ShopView';

type Maybe = string | null | undefined;

const originEntity = ({ source }: Pick<Sale, 'source'>) => (source === 'work_order' ? 'WorkOrder' : 'Sale');

/** All that judging these ops reads, unless they meet a conflict. It follows from the ops alone, and may repeat itself. */
export function wantedBy(groups: readonly ReadOp[][], shopId: string): Required<Wanted> {
  const refs: { entity: Entity; id: string }[] = [];
  const links: string[] = [];
  const customerIds: string[] = [];
  const opIds: string[] = [];
  const ref = (entity: Entity, id: Maybe) => id && refs.push({ entity, id });
  const link = (to: Maybe) => to && links.push(to);

  function around({ entity, record }: Change): unknown {
    switch (entity) {
      case 'Customer':
        return record.deleted && customerIds.push(record.id);
      case 'Vehicle':
        return link(record.plateNorm);
      case 'WorkOrder':
        return record.saleId && link(record.id);
      case 'WorkOrderLine':
        return ref('WorkOrder', record.orderId);
      case 'Sale':
        ref(originEntity(record), record.originId);
        link(record.id);
        return isFinishedSale(record) && link(record.originId);
      case 'Refund':
        ref('Sale', record.saleId);
        return link(record.saleId);
      case 'Payment':
        ref('Sale', record.saleId);
        return ref('Refund', record.refundId);
    }
  }

  ref('Shop', shopId);
  for (const group of groups) {
    for (const { id, target, change } of group) {
      if (target) {
        refs.push(target);
        opIds.push(id);
      }
      if (change) {
        ref('Customer', customerOf(change));
        around(change);
      }
    }
  }
  return { refs, links, customerIds, opIds };
}
