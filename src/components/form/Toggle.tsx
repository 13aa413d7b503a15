import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';
import type { BoundProps, FieldProps } from './Field';
import { styles } from './styles';

/** A switch whose whole row is its target, which suits gloved hands. */
export function Toggle({
  label,
  hint,
  style,
  value,
  onChange,
}: FieldProps & { value: boolean; onChange(value: boolean): unknown }) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.spread, styles.toggle, style]}
    >
      <View style={layout.fill}>
        <Txt weight="medium">{label}</Txt>
        {hint ? (
          <Txt size={12} tone="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

export function SwitchField<Values extends FieldValues>({ form, name, ...frame }: BoundProps<Values>) {
  const { field } = useController({ control: form.control, name });
  return <Toggle {...frame} value={field.value} onChange={field.onChange} />;
}
