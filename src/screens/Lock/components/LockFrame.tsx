import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Txt } from '../../../components';
import { WelcomeFrame } from '../../../components/people/WelcomeFrame';
import { useShop } from '../../../redux/hooks';
import { styles } from '../styles';

export function LockFrame({ children }: { children: ReactNode }) {
  const shop = useShop();
  const hero = (
    <View style={styles.hero}>
      <Icon name="lock-closed" size={26} tone="onBrand" />
      <Txt role="heading" size={24} weight="bold" tone="onBrand" align="center">
        Who is at the till?
      </Txt>
      <Txt size={14} tone="onBrand" numberOfLines={1}>
        {shop.name}
      </Txt>
    </View>
  );
  return <WelcomeFrame hero={hero}>{children}</WelcomeFrame>;
}
