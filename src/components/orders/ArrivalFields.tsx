import { COMMON_COMPLAINTS, formatNearTime, hasComplaint, toggleComplaint, usualPromises } from '@baytill/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNow, useShop } from '../../redux/hooks';
import { type BoundProps, Chip, Chips, DateDialog, PressField, TextField, useIsWide } from '..';

type Bound<Values extends FieldValues> = Pick<BoundProps<Values>, 'form' | 'name'>;

export function ComplaintField<Values extends FieldValues>({ form, name }: Bound<Values>) {
  const { field } = useController({ control: form.control, name });
  const wide = useIsWide();
  return (
    <View style={styles.withChips}>
      <TextField form={form} name={name} label="Complaint" kind="notes" placeholder="What the customer asks for" />
      <ScrollView
        horizontal={!wide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, wide && styles.wrapped]}
      >
        {COMMON_COMPLAINTS.map(phrase => (
          <Chip
            key={phrase}
            label={phrase}
            selected={hasComplaint(field.value, phrase)}
            onPress={() => field.onChange(toggleComplaint(field.value, phrase))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function PromisedField<Values extends FieldValues>({ form, name }: Bound<Values>) {
  const shop = useShop();
  const now = useNow();
  const { field } = useController({ control: form.control, name });
  // Fixed as the form opens, so that no chip moves under a thumb.
  const [usual] = useState(() => usualPromises(now, shop.timeZone));
  const [picking, setPicking] = useState(false);
  const chosen: string | null = field.value;
  const words = (instant: string) => formatNearTime(instant, now, shop);
  const choices = usual.map(instant => ({ value: instant, label: words(instant) }));
  return (
    <View style={styles.withChips}>
      <PressField
        label="Promised time"
        icon="time-outline"
        placeholder="None"
        value={chosen && words(chosen)}
        onPress={() => setPicking(true)}
      />
      <Chips
        wrap={useIsWide()}
        choices={chosen ? [...choices, { value: null, label: 'None' }] : choices}
        value={chosen}
        onChange={field.onChange}
      />
      {picking && (
        <DateDialog
          title="Promised time"
          mode="datetime"
          value={chosen ?? usual[0]}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withChips: { gap: 6 },
  chips: { columnGap: 8 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
