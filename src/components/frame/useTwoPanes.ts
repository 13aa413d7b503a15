import { useState } from 'react';
import { useIsCovered } from '../dialog/Overlays';
import { useIsWide } from './useIsWide';

/** A small tablet that is turned keeps its second pane while a dialog is open: that pane may own what is being typed. */
export function useTwoPanes(): boolean {
  const wide = useIsWide();
  const covered = useIsCovered();
  const [had, setHad] = useState(wide);
  const has = wide || (had && covered);
  if (has !== had) {
    setHad(has);
  }
  return has;
}
