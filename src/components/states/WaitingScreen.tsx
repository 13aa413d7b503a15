import type { ReadResult } from '../../redux/hooks';
import { Screen } from '../frame/Screen';
import { Loadable } from './Loadable';

/** Stands for a screen until what it shows has been read: a skeleton, or the reason that the read failed. */
export const WaitingScreen = ({ title, from }: { title: string; from: ReadResult<unknown> }) => (
  <Screen title={title}>
    <Loadable from={{ ...from, data: undefined }}>{() => null}</Loadable>
  </Screen>
);
