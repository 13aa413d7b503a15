import { addQty, lineQuantity, numberAsText, type RefundableLine, typed } from '@baytill/domain';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { IconButton, Money, Txt } from '../../../components';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { RefundForm } from '../hooks/useRefund';
import { styles } from '../styles';

interface ReturnedLineProps extends RefundableLine {
  form: RefundForm;
  /** What the chosen quantity comes to. */
  amount: number | undefined;
}

export function ReturnedLine({ form, line, left, returned, amount }: ReturnedLineProps) {
  const { locale } = useShop();
  const { field, fieldState } = useController({ control: form.control, name: `quantities.${line.id}` });
  const counted = (qty: number) => lineQuantity({ ...line, qty }, locale);

  function type(text: string) {
    field.onChange(text);
    form.trigger(field.name);
  }
  const step = (by: number) => () => {
    const now = typed.decimal(locale).safeParse(field.value).data ?? 0;
    type(numberAsText(Math.max(0, Math.min(left, addQty(now, by))), locale));
  };

  return (
    <View style={styles.line}>
      <View style={layout.spread}>
        <Txt weight="semibold" numberOfLines={2} style={layout.fill}>
          {line.name}
        </Txt>
        {amount !== undefined && <Money amount={amount} />}
      </View>
      <View style={layout.row}>
        <Txt size={14} tone="muted" style={layout.fill}>
          {counted(line.qty)} sold{returned > 0 && `, ${counted(returned)} refunded`}
        </Txt>
        <IconButton icon="remove" label={`One less ${line.name}`} filled tone="ink" onPress={step(-1)} />
        <TextInput
          ref={field.ref}
          aria-label={`Quantity of ${line.name}`}
          value={field.value}
          onChangeText={type}
          keyboardType="decimal-pad"
          selectTextOnFocus
          style={[styles.quantity, fieldState.invalid && styles.invalid]}
        />
        <IconButton icon="add" label={`One more ${line.name}`} filled tone="ink" onPress={step(1)} />
      </View>
      {fieldState.error && (
        <Txt role="alert" size={14} tone="bad" align="right">
          {fieldState.error.message}
        </Txt>
      )}
    </View>
  );
}
