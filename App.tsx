import { useLayoutEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { toast } from './src/components/basics/toast';
import { Toasts } from './src/components/dialog/Toasts';
import { AboveKeyboard } from './src/components/frame/keyboard';
import { CrashGuard } from './src/components/states/CrashGuard';
import type { Devices } from './src/devices/Devices';
import { DevicesContext } from './src/devices/useDevices';
import { Shell, type ShellProps } from './src/navigation/Shell';
import { buildStore } from './src/redux/stores/buildStore';

const warnOfFullDisk = () => toast.problem('This device could not save. Free some storage space.');

/** `ref` gives the navigator. */
export default function App({ devices, ref }: { devices: Devices } & Pick<ShellProps, 'ref'>) {
  const build = () => buildStore(devices, warnOfFullDisk);
  const [{ store, start }, setBuilt] = useState(build);
  // Storage opens while the first frame is laid out.
  useLayoutEffect(start, [start]);

  return (
    <DevicesContext value={devices}>
      <GestureHandlerRootView>
        <AboveKeyboard>
          <StatusBar barStyle="light-content" />
          <Provider store={store}>
            <CrashGuard onCrash={error => devices.crashes.report(error, 'screen')}>
              <Shell ref={ref} onRestart={() => setBuilt(build())} />
            </CrashGuard>
          </Provider>
          <Toasts />
        </AboveKeyboard>
      </GestureHandlerRootView>
    </DevicesContext>
  );
}
