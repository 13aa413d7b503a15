import type { StockEntry } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { layout } from '../../styles/layout';
import { Button } from '..';

export function SheetButtons({ itemId }: { itemId?: string }) {
  const navigation = useNavigation();
  const open = (kind: StockEntry['kind']) => () => navigation.navigate('StockSheet', { kind, itemId });
  return (
    <>
      <Button kind="secondary" label="Count stock" onPress={open('count')} style={layout.fill} />
      <Button label="Receive stock" onPress={open('received')} style={layout.fill} />
    </>
  );
}
