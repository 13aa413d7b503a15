import { blankReceipt, editShop, receiptTextForm } from '@baytill/domain';
import { Card, FormScreen, SectionTitle, TextField, toast, useZodForm } from '../../components';
import { SlipView } from '../../components/receipts/SlipView';
import { useCommit, useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';

export function ReceiptTextScreen({ navigation }: RouteProps<'ReceiptText'>) {
  const shop = useShop();
  const commit = useCommit();
  const form = useZodForm(receiptTextForm, {
    receiptHeader: shop.receiptHeader,
    receiptFooter: shop.receiptFooter ?? '',
  });
  return (
    <FormScreen
      title="Receipt header"
      form={form}
      onSave={async edits => {
        await commit(ctx => editShop(ctx, edits));
        toast.done('Receipt header saved');
        navigation.goBack();
      }}
    >
      <Card style={layout.stack}>
        <TextField
          form={form}
          name="receiptHeader"
          label="Header"
          kind="notes"
          placeholder="Opening hours, website"
          hint="Your name, address and tax number come from Shop details."
        />
        <TextField form={form} name="receiptFooter" label="Footer" kind="notes" placeholder="Thanks, returns policy" />
      </Card>
      <SectionTitle title="Preview" />
      <SlipView slip={blankReceipt({ ...shop, ...form.watch() })} />
    </FormScreen>
  );
}
