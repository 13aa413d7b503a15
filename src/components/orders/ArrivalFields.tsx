import { COMMON_COMPLAINTS, formatNearTime, hasComplaint, toggleComplaint, usualPromises } from '@baytill/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useNow, useShop } from '../../redux/hooks';
import { type BoundProps, Chip, DateDialog, Field, TextField } from '..';

type Bound<Values extends FieldValues> = Pick<BoundProps<Values>, 'form' | 'name'>;

export function ComplaintField<Values extends FieldValues>({ form, name }: Bound<Values>) {
  const { field } = useController({ control: form.control, name });
  return (
    <View style={styles.complaint}>
      <TextField form={form} name={name} label="Complaint" kind="notes" placeholder="What the customer asks for" />
      <View style={styles.chips}>
        {COMMON_COMPLAINTS.map(phrase => (
          <Chip
            key={phrase}
            label={phrase}
            selected={hasComplaint(field.value, phrase)}
            onPress={() => field.onChange(toggleComplaint(field.value, phrase))}
          />
        ))}
      </View>
    </View>
  );
}

/** Tapping the chosen time again takes the promise back. */
export function PromisedField<Values extends FieldValues>({ form, name }: Bound<Values>) {
  const shop = useShop();
  const now = useNow();
  const { field } = useController({ control: form.control, name });
  // Fixed as the form opens, so that no chip moves under a thumb.
  const [usual] = useState(() => usualPromises(now, shop.timeZone));
  const [picking, setPicking] = useState(false);
  const chosen: string | null = field.value;
  return (
    <Field label="Promised time">
      <View style={styles.chips}>
        {(chosen && !usual.includes(chosen) ? [...usual, chosen] : usual).map(instant => (
          <Chip
            key={instant}
            label={formatNearTime(instant, now, shop)}
            selected={instant === chosen}
            onPress={() => field.onChange(instant === chosen ? null : instant)}
          />
        ))}
        <Chip label="Another time" onPress={() => setPicking(true)} />
      </View>
      {picking && (
        <DateDialog
          title="Promised time"
          mode="datetime"
          value={chosen ?? usual[0]}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  complaint: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
