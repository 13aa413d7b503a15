import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { IconButton } from '../basics/IconButton';
import { Txt } from '../basics/Txt';
import { AddedLater } from '../states/DrawnLater';
import { Body, type BodyProps } from './Body';
import { Frame, useHeaderInsets } from './Frame';

export interface ScreenProps extends BodyProps {
  title: string;
  /** At the right of the bar: a MoreMenu, or icon buttons in the `onBrand` tone. */
  actions?: ReactNode;
}

const Bar = memo(({ title, actions }: Pick<ScreenProps, 'title' | 'actions'>) => {
  const navigation = useNavigation();
  return (
    <View style={[styles.ground, useHeaderInsets()]}>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label="Back"
          tone="onBrand"
          filled
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <Txt role="heading" size={20} weight="bold" tone="onBrand" numberOfLines={1} style={layout.fill}>
          {title}
        </Txt>
        <AddedLater>{actions}</AddedLater>
      </View>
    </View>
  );
});

/** The red bar alone, for a view that brings its own Body because it is also a tablet's pane. */
export const BarFrame = ({ children, ...bar }: Pick<ScreenProps, 'title' | 'actions' | 'children'>) => (
  <Frame header={<Bar {...bar} />}>{children}</Frame>
);

/** An inner screen. */
export const Screen = ({ title, actions, ...body }: ScreenProps) => (
  <BarFrame title={title} actions={actions}>
    <Body {...body} />
  </BarFrame>
);

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.brand },
  bar: { height: 56, paddingLeft: 12, paddingRight: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
