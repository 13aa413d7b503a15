import { LIMITS } from '@baytill/domain';
import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { styles } from './styles';

export interface SearchBoxProps extends Omit<TextInputProps, 'onChange'> {
  value: string;
  onChange(value: string): void;
  /** Also its accessible name. */
  placeholder: string;
  ref?: Ref<TextInput>;
}

export function SearchBox({ onChange, ...input }: SearchBoxProps) {
  return (
    <View style={[styles.box, styles.search]}>
      <Icon name="search-outline" tone="muted" />
      <TextInput
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        placeholderTextColor={palette.muted}
        {...input}
        onChangeText={onChange}
        style={styles.input}
      />
      {input.value ? (
        <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
