import { Card, EmptyState, FormScreen, RowGroup, TextField, toast } from '../../components';
import { ScannerInput } from '../../components/barcodes/ScannerInput';
import { useItemScan } from '../../components/barcodes/useItemScan';
import type { RouteProps } from '../../types/routes';
import { ItemAdder } from './components/ItemAdder';
import { SheetLine } from './components/SheetLine';
import { useStockSheet } from './hooks/useStockSheet';

const WORDS = {
  received: {
    title: 'Receive stock',
    first: 'What has arrived?',
    note: 'Supplier or delivery note',
    save: 'Add to stock',
    saved: 'Stock received',
  },
  count: {
    title: 'Count stock',
    first: 'What are you counting?',
    note: 'Note',
    save: 'Save count',
    saved: 'Count saved',
  },
};

/** A delivery or a count, of one item or many. */
export function StockSheetScreen({ navigation, route: { params } }: RouteProps<'StockSheet'>) {
  const { form, itemIds, pick, scan, touch, remove, save } = useStockSheet(params);
  const { onCode } = useItemScan(scan);
  const words = WORDS[params.kind];
  const newestFirst = itemIds
    .map(itemId => <SheetLine key={itemId} kind={params.kind} {...{ form, itemId, touch, remove }} />)
    .reverse();
  return (
    <>
      <FormScreen
        title={words.title}
        form={form}
        saveLabel={words.save}
        onSave={async values => {
          await save(values);
          toast.done(words.saved);
          navigation.goBack();
        }}
      >
        <ItemAdder onPick={pick} onCode={onCode} />
        <RowGroup>{newestFirst}</RowGroup>
        {itemIds.length > 0 ? (
          <Card>
            <TextField form={form} name="note" label={words.note} placeholder="Optional" />
          </Card>
        ) : (
          <EmptyState
            icon="barcode-outline"
            title={words.first}
            message="Find each item by name, or scan it. Every scan adds one more."
          />
        )}
      </FormScreen>
      <ScannerInput onCode={onCode} />
    </>
  );
}
