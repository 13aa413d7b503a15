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
import { useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { toast, useZodForm } from '../../../components';
import { useAppDispatch, useCommit, useShop } from '../../../redux/hooks';
import { serverNow } from '../../../redux/thunks/serverNow';
import type { StackRoutes } from '../../../types/routes';
import { useKeptDraft } from './useKeptDraft';

export function useStockSheet({ kind, itemId }: StackRoutes['StockSheet']) {
  const { id: shopId, locale } = useShop();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const now = useCallback(() => dispatch(serverNow()), [dispatch]);
  const schema = stockSheetForm(kind, locale);
  const form = useZodForm(schema, { lines: itemId ? [{ itemId, qty: '', at: now() }] : [], note: '' });
  // Only a count is safe to bring back: a delivery that was saved just before a crash would be received twice.
  useKeptDraft(form, kind === 'count' && !itemId ? `count:${shopId}` : undefined);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const placeOf = (item: Item) => form.getValues('lines').findIndex(line => line.itemId === item.id);
  const touch = useCallback(
    (place: number) => {
      form.setValue(`lines.${place}.at`, now());
      form.clearErrors(`lines.${place}.qty`);
    },
    [form, now],
  );

  function addLine(item: Item, qty: string) {
    if (!item.tracksStock) {
      throw new RuleError(`${item.name} does not track stock. Turn that on in the Catalogue.`);
    }
    if (form.getValues('lines').length >= STOCK_SHEET_LINES) {
      throw new RuleError(`Save these ${STOCK_SHEET_LINES} items first, then go on with the rest.`);
    }
    append({ itemId: item.id, qty, at: now() }, { shouldFocus: false });
  }

  const pick = (item: Item) => (placeOf(item) < 0 ? addLine(item, '') : form.setFocus(`lines.${placeOf(item)}.qty`));

  /** Each scan is one more. */
  function scan(item: Item) {
    const place = placeOf(item);
    const before = place < 0 ? 0 : (typedStock(locale).safeParse(form.getValues(`lines.${place}.qty`)).data ?? 0);
    const qty = numberAsText(addQty(before, 1), locale);
    if (place < 0) {
      addLine(item, qty);
    } else {
      form.setValue(`lines.${place}.qty`, qty, { shouldDirty: true });
      touch(place);
    }
    toast.done(`${qty} × ${item.name}`);
  }

  async function save({ lines, note }: z.output<typeof schema>) {
    if (lines.length === 0) {
      throw new RuleError('Add an item first.');
    }
    await commit(ctx => (kind === 'count' ? countStock : receiveStock)(ctx, lines, note));
  }

  return { form, lines: fields, pick, scan, touch, remove, save };
}

export type StockSheet = ReturnType<typeof useStockSheet>;
