import {
  addQty,
  countStock,
  type Item,
  numberAsText,
  receiveStock,
  RuleError,
  STOCK_SHEET_LINES,
  stockSheetForm,
  typedStock,
} from '@baytill/domain';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { toast, useZodForm } from '../../../components';
import { useAppDispatch, useCommit, useShop } from '../../../redux/hooks';
import { serverNow } from '../../../redux/thunks/serverNow';
import type { StackRoutes } from '../../../types/routes';
import { useKeptDraft } from './useKeptDraft';

const idsIn = (lines: object = {}) => Object.keys(lines);

export function useStockSheet({ kind, itemId }: StackRoutes['StockSheet']) {
  const { id: shopId, locale } = useShop();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const now = useCallback(() => dispatch(serverNow()), [dispatch]);
  const schema = stockSheetForm(kind, locale);
  const form = useZodForm(schema, { lines: itemId ? { [itemId]: { qty: '', at: now() } } : {}, note: '' });
  // Only a count is safe to bring back: a delivery that was saved just before a crash would be received twice.
  useKeptDraft(form, kind === 'count' && !itemId ? `count:${shopId}` : undefined);
  // A field array would draw every line again for each one added.
  const itemIds = useWatch({ control: form.control, name: 'lines', compute: idsIn });
  const touch = useCallback(
    (id: string) => {
      form.setValue(`lines.${id}.at`, now());
      form.clearErrors(`lines.${id}.qty`);
    },
    [form, now],
  );
  const remove = useCallback((id: string) => form.unregister(`lines.${id}`), [form]);
  const lineOf = (item: Item) => form.getValues('lines')?.[item.id];

  function addLine(item: Item, qty: string) {
    if (!item.tracksStock) {
      throw new RuleError(`${item.name} does not track stock. Turn that on in the Catalogue.`);
    }
    if (idsIn(form.getValues('lines')).length >= STOCK_SHEET_LINES) {
      throw new RuleError(`Save these ${STOCK_SHEET_LINES} items first, then go on with the rest.`);
    }
    form.setValue(`lines.${item.id}`, { qty, at: now() }, { shouldDirty: true });
  }

  const pick = (item: Item) => (lineOf(item) ? form.setFocus(`lines.${item.id}.qty`) : addLine(item, ''));

  /** Each scan is one more. */
  function scan(item: Item) {
    const line = lineOf(item);
    const qty = numberAsText(addQty(typedStock(locale).safeParse(line?.qty).data ?? 0, 1), locale);
    if (line) {
      form.setValue(`lines.${item.id}.qty`, qty, { shouldDirty: true });
      touch(item.id);
    } else {
      addLine(item, qty);
    }
    toast.done(`${qty} × ${item.name}`);
  }

  async function save({ lines, note }: z.output<typeof schema>) {
    if (lines.length === 0) {
      throw new RuleError('Add an item first.');
    }
    await commit(ctx => (kind === 'count' ? countStock : receiveStock)(ctx, lines, note));
  }

  return { form, itemIds, pick, scan, touch, remove, save };
}

export type StockSheet = ReturnType<typeof useStockSheet>;
