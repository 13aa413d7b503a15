import { View } from 'react-native';
import { Icon, IconDisc, type IconName, Pill, Tap, Txt } from '../../../components';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

interface FactProps {
  icon: IconName;
  label: string;
  value?: string | null;
  alert?: string | null;
  onPress?(): unknown;
}

/** A labelled value. Unlike a row's detail it is never shortened, since a note must be read whole. */
export function Fact({ icon, label, value, alert, onPress }: FactProps) {
  const content = (
    <View style={styles.fact}>
      <IconDisc icon={icon} />
      <View style={layout.fill}>
        <Txt size={value ? 14 : 16} tone="muted">
          {label}
        </Txt>
        {value ? <Txt weight="medium">{value}</Txt> : null}
      </View>
      {alert ? (
        <Pill mood="bad" label={alert} />
      ) : (
        onPress && <Icon name={value ? 'chevron-forward' : 'add'} tone="muted" />
      )}
    </View>
  );
  return onPress ? <Tap onPress={onPress}>{content}</Tap> : content;
}
