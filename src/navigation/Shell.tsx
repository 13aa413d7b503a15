import { DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark, Breakdown, DialogHost, toast } from '../components';
import { palette } from '../constants/palette';
import { useAppSelector } from '../redux/hooks';
import { useIdle } from '../screens/Lock/hooks/useIdle';
import { IdleCover } from '../screens/Lock/IdleCover';
import { layout } from '../styles/layout';
import type { StackRoutes } from '../types/routes';
import { SessionStack } from './SessionStack';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.ground },
};

export interface ShellProps {
  /** Starts the app again from storage. */
  onRestart(): void;
  ref?: Ref<NavigationContainerRef<StackRoutes>>;
}

/** Shows nothing of the shop until storage has been read, and never an empty shop in place of a failed read. */
export function Shell({ onRestart, ref }: ShellProps) {
  const { phase, message } = useAppSelector(state => state.session);
  const { idle, noteTouch, resume } = useIdle();
  if (phase === 'starting') {
    return (
      <View style={styles.launch}>
        <BrandMark size={96} tone="onBrand" />
      </View>
    );
  }
  if (phase === 'failed') {
    return (
      <Breakdown
        title="Your data could not be read"
        message={`Nothing has been changed or lost.\nDetails: ${message}`}
        onRetry={onRestart}
      />
    );
  }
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

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brand },
});
