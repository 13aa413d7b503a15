import { formatNearTime, type ShopDevice } from '@baytill/domain';
import { View } from 'react-native';
import { Button, Card, Divider, Icon, Pill, Row, Txt } from '../../../components';
import { useNow, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { useSignOutDevice } from '../hooks/useSignOutDevice';
import { styles } from '../styles';

export function DeviceCard({ device }: { device: ShopDevice }) {
  const { name, prefix, people, current, lastSyncAt, pending, failed } = device;
  const shop = useShop();
  const now = useNow();
  const signOut = useSignOutDevice(device);
  return (
    <Card style={styles.card}>
      <Row
        icon="phone-portrait-outline"
        title={name}
        detail={[`Receipts start with ${prefix}`, people.join(', ')].join('\n').trim()}
      />
      {(current || pending + failed > 0) && (
        <View style={[layout.wrap, styles.pills]}>
          {current && <Pill mood="good" label="This device" />}
          {failed > 0 && <Pill mood="bad" label={`${failed} failed`} />}
          {pending > 0 && <Pill mood="warn" label={`${pending} pending`} />}
        </View>
      )}
      <Divider />
      <View style={[layout.row, styles.foot]}>
        <Icon name="sync-outline" size={16} tone="slate" />
        <Txt size={14} weight="medium" tone="slate" style={layout.fill}>
          {lastSyncAt ? `Last sync: ${formatNearTime(lastSyncAt, now, shop)}` : 'Has not synced yet'}
        </Txt>
        {!current && people.length > 0 && (
          <Button kind="link" label="Sign out" aria-label={`Sign out ${name}, ${prefix}`} onPress={signOut} />
        )}
      </View>
    </Card>
  );
}
