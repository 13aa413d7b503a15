import { type GroupOnOffer, modifierText } from '@baytill/domain';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { type BoundProps, Chip, Field } from '..';

/** One group's options. The form's value is the places of those chosen. */
export function ModifierField<Values extends FieldValues>({
  form,
  name,
  group,
}: Pick<BoundProps<Values>, 'form' | 'name'> & { group: GroupOnOffer }) {
  const shop = useShop();
  const { field, fieldState } = useController({ control: form.control, name });
  const picked: number[] = field.value;
  const toggle = (at: number) =>
    field.onChange(picked.includes(at) ? picked.filter(other => other !== at) : [...(group.multi ? picked : []), at]);
  const rule = group.required ? `choose one${group.multi ? ' or more' : ''}` : group.multi ? 'choose any' : 'optional';
  return (
    <Field label={`${group.name} · ${rule}`} error={fieldState.error?.message}>
      <View style={[layout.wrap, styles.options]}>
        {group.options.map((option, at) => (
          <Chip
            key={at}
            wrap
            label={modifierText(option, shop)}
            selected={picked.includes(at)}
            onPress={() => toggle(at)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: 0 },
});
