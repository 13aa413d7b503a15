import { DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import type { Ref } from 'react';
import { View } from 'react-native';
import { DialogHost, toast } from '../components';
import { palette } from '../constants/palette';
import { useIdle } from '../screens/Lock/hooks/useIdle';
import { IdleCover } from '../screens/Lock/IdleCover';
import { layout } from '../styles/layout';
import type { StackRoutes } from '../types/routes';
import { SessionStack } from './SessionStack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.ground },
};

export interface NavigatorProps {
  ref?: Ref<NavigationContainerRef<StackRoutes>>;
}

export function Navigator({ ref }: NavigatorProps) {
  const { idle, noteTouch, resume } = useIdle();
  return (
    <NavigationContainer
      ref={ref}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onStateChange={toast.withdrawAction}
    >
      <View onStartShouldSetResponderCapture={noteTouch} style={layout.fill}>
        <DialogHost>
          <SessionStack />
          {idle && <IdleCover onProved={resume} />}
        </DialogHost>
      </View>
    </NavigationContainer>
  );
}
