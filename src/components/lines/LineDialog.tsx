import { type BillLine, billLineForm, taxLabel } from '@baytill/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { useShop } from '../../redux/hooks';
import { selectLineCatalogue } from '../../redux/selectors/lines';
import type { RootState } from '../../redux/types';
import { layout } from '../../styles/layout';
import { Button, ChipsField, FormDialog, TextField, useZodForm } from '..';
import { AmountField } from '../money/AmountField';
import { DiscountFields } from './DiscountFields';
import { TYPE_CHOICES } from './itemTypes';
import { ModifierField } from './ModifierField';

interface LineDialogProps<Line> {
  line: Line;
  /** Starts with the price blank, so that it must be typed. */
  askPrice?: boolean;
  saveLabel?: string;
  onSave(line: Line): unknown;
  onRemove?(): unknown;
  onClose(): void;
  /** More controls, below the line's own. */
  children?: ReactNode;
}

/** Edits one line of a cart, an order or a package. It closes once `onSave` or `onRemove` has succeeded. */
export function LineDialog<Line extends BillLine>({
  line,
  askPrice,
  onRemove,
  children,
  ...dialog
}: LineDialogProps<Line>) {
  const shop = useShop();
  const store = useStore<RootState>();
  // The form holds places in these lists, so a sync must not reorder them while it is open.
  const [{ schema, values, groups, discounts, taxes }] = useState(() =>
    billLineForm(line, shop, selectLineCatalogue(store.getState(), line.itemId)),
  );
  const form = useZodForm(schema, askPrice ? { ...values, unitPrice: '' } : values);
  const oneOff = !line.itemId;
  const taxChoices = taxes.map(({ taxName, taxRateBp: rateBp }, value) => ({
    value,
    label: taxName || rateBp > 0 ? taxLabel({ name: taxName ?? 'Tax', rateBp }, shop.locale) : 'No tax',
  }));

  async function remove() {
    await onRemove?.();
    dialog.onClose();
  }

  return (
    <FormDialog
      {...dialog}
      title={oneOff ? 'One-off line' : line.name}
      form={form}
      secondary={onRemove && <Button kind="danger" label="Remove" onPress={remove} style={layout.fill} />}
    >
      {oneOff && <TextField form={form} name="name" label="Name" autoFocus={!line.name} />}
      {groups.map((group, index) => (
        <ModifierField key={index} form={form} name={`picks.${index}`} group={group} />
      ))}
      <View style={layout.pair}>
        <TextField
          form={form}
          name="qty"
          kind="decimal"
          label="Quantity"
          suffix={line.unit ?? ''}
          style={layout.fill}
        />
        <AmountField
          form={form}
          name="unitPrice"
          label="Price"
          autoFocus={askPrice && Boolean(line.name)}
          style={layout.wider}
        />
      </View>
      {oneOff && <ChipsField form={form} name="type" label="Type" choices={TYPE_CHOICES} />}
      {taxes.length > 1 && (oneOff || onRemove) && (
        <ChipsField form={form} name="tax" label="Tax" choices={taxChoices} />
      )}
      <DiscountFields form={form} onOffer={discounts} />
      {children}
    </FormDialog>
  );
}
