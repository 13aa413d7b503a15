import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { layout } from '../../styles/layout';
import { Icon, type IconName } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import { Txt } from '../basics/Txt';
import { styles } from './styles';

export interface FieldProps {
  label: string;
  /** Quiet help under the field. */
  hint?: string;
  /** Something to check that does not block saving. */
  warning?: string | false | null;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A field that reads and writes one value of a form. */
export interface BoundProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  form: { control: Control<Values, unknown, unknown> };
  name: FieldPath<Values>;
}

/** A label above a control, and its error, warning or hint below. */
export function Field({ label, hint, warning, error, style, children }: FieldProps & { children: ReactNode }) {
  const note = error || warning || hint;
  return (
    <View style={[styles.field, style]}>
      <Txt size={14} weight="medium" tone="slate">
        {label}
      </Txt>
      {children}
      {note ? (
        <Txt
          role={error ? 'alert' : undefined}
          size={note === hint ? 12 : 14}
          tone={error ? 'bad' : warning ? 'warn' : 'muted'}
        >
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

interface PressFieldProps extends FieldProps {
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): unknown;
}

/** Looks like an input, and opens something to choose its value with. */
export function PressField({
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...field
}: PressFieldProps) {
  return (
    <Field {...field}>
      <Tap
        onPress={onPress}
        aria-label={`${field.label}: ${value || placeholder}`}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Txt tone={value ? 'ink' : 'muted'} numberOfLines={1} style={layout.fill}>
          {value || placeholder}
        </Txt>
        <Icon name={icon} tone="muted" />
      </Tap>
    </Field>
  );
}
