import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export function keepAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
