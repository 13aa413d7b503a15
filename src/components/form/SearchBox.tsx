import { LIMITS } from '@baytill/domain';
import { memo, type Ref, startTransition, useCallback, useOptimistic } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { OnBack } from '../frame/OnBack';
import { MOST_INPUT_SCALE, styles } from './styles';

export interface SearchBoxProps extends Omit<TextInputProps, 'onChange' | 'onSubmitEditing'> {
  value: string;
  onChange(value: string): void;
  /** For Enter. Go by `text`, as `value` may not have caught up with a quick typist or a scanner. */
  onSubmit?(text: string, clear: () => void): unknown;
  /** Also its accessible name. */
  placeholder: string;
  /** Draws the results with the key, a frame sooner. For a few rows, where no scanner types. */
  atOnce?: boolean;
  ref?: Ref<TextInput>;
}

const Clear = memo(({ clear }: { clear(): void }) => (
  <>
    <IconButton icon="close-circle" label="Clear search" tone="muted" onPress={clear} />
    <OnBack undo={clear} />
  </>
));

/** A key shows at once. What it finds is drawn after, and not at all if the next key comes first. */
export function SearchBox({ value, onChange, onSubmit, atOnce, ...input }: SearchBoxProps) {
  const [text, show] = useOptimistic(value);
  const changeSoon = useCallback(
    (typed: string) =>
      startTransition(() => {
        show(typed);
        onChange(typed);
      }),
    [show, onChange],
  );
  const change = atOnce ? onChange : changeSoon;
  const clear = useCallback(() => change(''), [change]);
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
        value={text}
        onChangeText={change}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text.trim(), clear)}
        style={styles.input}
      />
      {text ? <Clear clear={clear} /> : null}
    </View>
  );
}
