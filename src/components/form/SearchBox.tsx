import { LIMITS } from '@baytill/domain';
import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { OnBack } from '../frame/OnBack';
import { MOST_INPUT_SCALE, styles } from './styles';

export interface SearchBoxProps extends Omit<TextInputProps, 'onChange'> {
  value: string;
  onChange(value: string): void;
  /** Also its accessible name. */
  placeholder: string;
  ref?: Ref<TextInput>;
}

export function SearchBox({ onChange, ...input }: SearchBoxProps) {
  const clear = () => onChange('');
  return (
    <View style={[styles.box, styles.search]}>
      <Icon name="search-outline" tone="muted" />
      <TextInput
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        maxFontSizeMultiplier={MOST_INPUT_SCALE}
        placeholderTextColor={palette.muted}
        {...input}
        onChangeText={onChange}
        style={styles.input}
      />
      {input.value ? (
        <>
          <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={clear} />
          <OnBack undo={clear} />
        </>
      ) : null}
    </View>
  );
}
