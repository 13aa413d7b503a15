import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, ChipsField, FormScreen, SectionTitle, SwitchField, TextField, toast } from '../../components';
import { CategoryDialog } from '../../components/catalogue/CategoryDialog';
import { DeleteButton } from '../../components/catalogue/DeleteButton';
import { TaxDialog } from '../../components/catalogue/TaxDialog';
import { useAbandon } from '../../components/catalogue/useAbandon';
import { TYPE_CHOICES } from '../../components/lines/itemTypes';
import { AmountField } from '../../components/money/AmountField';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { LinkField } from './components/LinkField';
import { ModifierSection } from './components/ModifierSection';
import { StockSection } from './components/StockSection';
import { useItemEdit } from './hooks/useItemEdit';

export function ItemEditScreen({ navigation, route }: RouteProps<'ItemEdit'>) {
  const { id } = route.params;
  const { shop, item, form, groups, categoryChoices, taxChoices, save } = useItemEdit(route.params);
  const openPrice = useWatch({ control: form.control, name: 'openPrice' });
  const abandon = useAbandon(form);
  return (
    <FormScreen
      title={id ? 'Edit item' : 'New item'}
      form={form}
      onSave={async fields => {
        await save(fields);
        toast.done('Item saved');
        navigation.goBack();
      }}
      secondary={id ? <DeleteButton entity="Item" id={id} onDeleted={abandon} /> : null}
    >
      <Card style={layout.stack}>
        <TextField form={form} name="name" label="Name" autoFocus={!id} />
        <ChipsField form={form} name="type" label="Type" choices={TYPE_CHOICES} />
        <LinkField form={form} name="categoryId" label="Category" choices={categoryChoices} Editor={CategoryDialog} />
      </Card>
      <SectionTitle title="Price and tax" />
      <Card style={layout.stack}>
        <View style={layout.pair}>
          {!openPrice && (
            <AmountField
              form={form}
              name="price"
              label="Price"
              hint={shop.taxInclusive ? 'With tax' : 'Before tax'}
              style={layout.wider}
            />
          )}
          <TextField
            form={form}
            name="unit"
            label="Unit"
            autoCapitalize="none"
            placeholder="each"
            hint="Such as h or L"
            style={layout.fill}
          />
        </View>
        <SwitchField form={form} name="openPrice" label="Open price" hint="Ask for the price at each sale." />
        <LinkField form={form} name="taxId" label="Tax" choices={taxChoices} Editor={TaxDialog} />
      </Card>
      <StockSection form={form} item={item} />
      <ModifierSection form={form} groups={groups} />
    </FormScreen>
  );
}
