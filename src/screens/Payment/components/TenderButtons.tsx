import type { TenderKind } from '@baytill/domain';
import { View } from 'react-native';
import { Icon, type IconName, Tap, Txt } from '../../../components';
import { announceSelected } from '../../../components/basics/announceSelected';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const TENDERS: { kind: TenderKind; label: string; icon: IconName }[] = [
  { kind: 'cash', label: 'Cash', icon: 'cash-outline' },
  { kind: 'card', label: 'Card', icon: 'card-outline' },
  { kind: 'transfer', label: 'Transfer', icon: 'business-outline' },
  { kind: 'on_account', label: 'On account', icon: 'book-outline' },
];

interface TenderButtonsProps {
  value: TenderKind;
  onAccount: boolean;
  onChange(kind: TenderKind): void;
}

export function TenderButtons({ value, onAccount, onChange }: TenderButtonsProps) {
  return (
    <View style={layout.row}>
      {TENDERS.filter(({ kind }) => onAccount || kind !== 'on_account').map(({ kind, label, icon }) => {
        const selected = kind === value;
        const tone = selected ? 'brand' : 'ink';
        return (
          <Tap
            key={kind}
            {...announceSelected(selected)}
            onPress={() => onChange(kind)}
            style={[styles.tender, !onAccount && styles.tenderInline, selected && styles.tenderChosen]}
          >
            <Icon name={icon} tone={tone} />
            <Txt size={onAccount ? 12 : 14} weight="semibold" tone={tone} align="center" maxFontSizeMultiplier={1.15}>
              {label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}
