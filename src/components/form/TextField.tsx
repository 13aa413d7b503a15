import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Txt } from '../basics/Txt';
import { type BoundProps, Field } from './Field';
import { MOST_INPUT_SCALE, styles } from './styles';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  /** Plates, VINs and SKUs. */
  code: { autoCapitalize: 'characters', autoCorrect: false },
  whole: { keyboardType: 'number-pad', selectTextOnFocus: true },
  decimal: { keyboardType: 'decimal-pad', selectTextOnFocus: true },
  /** iOS has no minus on its number pads. */
  signed: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric', selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues> extends BoundProps<Values>, Omit<TextInputProps, 'style'> {
  kind?: keyof typeof KINDS;
  /** A unit, shown at the right. */
  suffix?: string;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  warning,
  style,
  kind = 'text',
  suffix,
  onChangeText,
  ...input
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} warning={warning} error={fieldState.error?.message} style={style}>
      <View style={[styles.box, focused && styles.focused, fieldState.invalid && styles.invalid]}>
        <TextInput
          {...KINDS[kind]}
          {...input}
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxFontSizeMultiplier={MOST_INPUT_SCALE}
          placeholderTextColor={palette.muted}
          style={[styles.input, kind === 'notes' && styles.multiline]}
        />
        {suffix ? <Txt tone="slate">{suffix}</Txt> : null}
      </View>
    </Field>
  );
}
