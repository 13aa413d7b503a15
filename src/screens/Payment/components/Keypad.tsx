import { decimalMark } from '@baytill/domain';
import { View } from 'react-native';
import { Icon, Tap, Txt } from '../../../components';
import { useShop } from '../../../redux/hooks';
import { styles } from '../styles';

const SPOKEN: Record<string, string> = { delete: 'Delete', '.': 'Decimal point', ',': 'Decimal comma' };

export function Keypad({ onKey }: { onKey(key: string): void }) {
  const { locale, currencyDigits } = useShop();
  const lastRow = [currencyDigits > 0 ? decimalMark(locale) : '000', '0', 'delete'];
  return (
    <View style={styles.keypad}>
      {[[...'123'], [...'456'], [...'789'], lastRow].map((keys, row) => (
        <View key={row} style={styles.keyRow}>
          {keys.map(key => (
            <Tap key={key} aria-label={SPOKEN[key]} onPress={() => onKey(key)} style={styles.key}>
              {key === 'delete' ? (
                <Icon name="backspace-outline" size={24} tone="ink" />
              ) : (
                <Txt size={20} weight="semibold">
                  {key}
                </Txt>
              )}
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}
