import type { Item } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, PressField, SectionTitle, SwitchField, TextField } from '../../../components';
import { CameraScan } from '../../../components/barcodes/CameraScan';
import { AmountField } from '../../../components/money/AmountField';
import { useStanding } from '../../../components/stock/useStanding';
import { layout } from '../../../styles/layout';
import type { ItemForm } from '../hooks/useItemEdit';
import { styles } from '../styles';

function Level({ item }: { item: Item }) {
  const navigation = useNavigation();
  const standing = useStanding(item);
  const open = () => navigation.navigate('ItemStock', { itemId: item.id });
  return (
    standing && (
      <PressField label="In stock" value={standing.show(standing.level)} icon="chevron-forward" onPress={open} />
    )
  );
}

export function StockSection({ form, item }: { form: ItemForm; item: Item | undefined }) {
  const tracksStock = useWatch({ control: form.control, name: 'tracksStock' });
  return (
    <>
      <SectionTitle title="Codes and stock" />
      <Card style={layout.stack}>
        <TextField form={form} name="sku" label="SKU" kind="code" />
        <View style={layout.pair}>
          <TextField form={form} name="barcode" label="Barcode" kind="code" style={layout.fill} />
          <View style={styles.besideField}>
            <CameraScan once onCode={code => form.setValue('barcode', code, { shouldDirty: true })} />
          </View>
        </View>
        <AmountField
          form={form}
          name="cost"
          label="Cost"
          hint="What you pay for one, before tax. Only owners see it."
        />
        <SwitchField form={form} name="tracksStock" label="Track stock" hint="Each sale lowers the level." />
        {tracksStock &&
          (item?.tracksStock ? (
            <Level item={item} />
          ) : (
            <TextField
              form={form}
              name="firstCount"
              label="In stock now"
              kind="decimal"
              placeholder="0"
              hint="Count the shelf. The level starts from this."
            />
          ))}
        {tracksStock && (
          <TextField
            form={form}
            name="lowStock"
            label="Low-stock level"
            kind="decimal"
            hint="At or below this, it counts as low."
          />
        )}
      </Card>
    </>
  );
}
