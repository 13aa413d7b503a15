import { editShop, receiptTextForm } from '@baytill/domain';
import { BillCard, FormScreen, SectionTitle, TextField, toast, Txt, useZodForm } from '../../components';
import { useCommit, useShop } from '../../redux/hooks';
import type { RouteProps } from '../../types/routes';
import { styles } from './styles';

export function ReceiptTextScreen({ navigation }: RouteProps<'ReceiptText'>) {
  const shop = useShop();
  const commit = useCommit();
  const form = useZodForm(receiptTextForm, {
    receiptHeader: shop.receiptHeader,
    receiptFooter: shop.receiptFooter ?? '',
  });
  const { receiptHeader, receiptFooter } = form.watch();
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
      <TextField
        form={form}
        name="receiptHeader"
        label="Header"
        kind="notes"
        placeholder="Opening hours, website"
        hint="Your name, address and tax number come from Shop details."
      />
      <TextField form={form} name="receiptFooter" label="Footer" kind="notes" placeholder="Thanks, returns policy" />
      <SectionTitle title="Preview" />
      <BillCard>
        <Txt size={18} weight="bold" align="center">
          {shop.name}
        </Txt>
        <Txt size={14} tone="slate" align="center">
          {[shop.address, shop.phone, receiptHeader].filter(Boolean).join('\n')}
        </Txt>
        <Txt size={12} tone="muted" align="center" style={styles.sale}>
          The sale prints here
        </Txt>
        <Txt size={14} tone="slate" align="center">
          {receiptFooter}
        </Txt>
      </BillCard>
    </FormScreen>
  );
}
