import { LIMITS, type Records } from '@baytill/domain';
import type { Db } from '../../db/tables';
import { liveRecords } from '../../sync/scanRecords';
import { matchKey } from '../Namesakes';
import type { RowTax } from '../read/items';
import type { NamedGroup } from '../read/ticks';
import type { Edit } from './edits';
import type { Plan } from './Plan';

type Linked = 'Category' | 'Tax' | 'ModifierGroup';

/** New categories take these in turn. */
const COLOURS = ['#FF9500', '#0A84FF', '#5856D6', '#34C759', '#AF52DE', '#0FA3A3'];

/** Finds the categories, taxes and modifier groups that rows name, and plans those that are missing. */
export async function catalogueLinks(db: Db, plan: Plan) {
  const { shop } = plan.ctx;
  const live = <E extends Linked>(entity: E) => liveRecords(db, shop.id, entity);
  const [categories, taxes, groups] = [await live('Category'), await live('Tax'), await live('ModifierGroup')];
  const liveIds = new Set([...categories, ...taxes, ...groups].map(({ id }) => id));
  const byName = (records: { id: string; name: string }[]) =>
    new Map(records.map(({ id, name }) => [matchKey(name), id]));
  const categoryIds = byName(categories);
  const groupIds = byName(groups);
  const taxIds = byName(taxes.map(({ id, name, rateBp }) => ({ id, name: `${rateBp} ${name}` })));
  const missingGroups = new Set<string>();
  let sort = categories.reduce((last, category) => Math.max(last, category.sort), -1);

  /** One that an earlier import made keeps the name that the owner has given it since. */
  function ensure<E extends Linked>(entity: E, key: string, ids: Map<string, string>, ifNew: Partial<Records[E]>) {
    const id = plan.idOf(entity, key);
    if (!liveIds.has(id)) {
      plan.steps.push([{ entity, id, fields: { ...ifNew, deleted: false }, ifNew: {} } as Edit]);
      plan.count(entity);
    }
    ids.set(key, id);
    return id;
  }

  function groupId({ name, choices }: NamedGroup): string[] {
    const key = matchKey(name);
    const id = groupIds.get(key) ?? (choices && ensure('ModifierGroup', key, groupIds, { name, ...choices }));
    if (!id) {
      missingGroups.add(name);
    }
    return id ? [id] : [];
  }

  return {
    missingGroups,

    categoryId: (name: string) =>
      categoryIds.get(matchKey(name)) ??
      ensure('Category', matchKey(name), categoryIds, {
        name,
        sort: ++sort,
        colour: COLOURS.at(sort % COLOURS.length),
      }),

    /** The shop's own tax of that rate serves, whatever the file calls it. */
    taxId(tax: RowTax): string | null {
      if (tax === null || tax === 'default') {
        return tax && (shop.defaultTaxId ?? null);
      }
      const { name = 'Tax', rateBp } = tax;
      const key = matchKey(`${rateBp} ${name}`);
      return (
        taxIds.get(key) ?? taxes.find(own => own.rateBp === rateBp)?.id ?? ensure('Tax', key, taxIds, { name, rateBp })
      );
    },

    /** Adds to the groups that the item has. */
    groupIds: (named: NamedGroup[], had: string[] = []) =>
      [...new Set([...had, ...named.flatMap(groupId)])].slice(0, LIMITS.modifiersPerLine),
  };
}
