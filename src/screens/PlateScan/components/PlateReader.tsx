import { type Framing, linesInGuide, type PlateMatch, type TextFrame, watchPlates } from '@baytill/domain';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { CameraPictureProps } from '../../../devices/Camera';
import { useDevices } from '../../../devices/useDevices';
import { useAppSelector } from '../../../redux/hooks';
import { selectPlateMatcher } from '../../../redux/selectors/plateScan';

interface PlateReaderProps extends CameraPictureProps {
  framing: Framing;
  onMatch(match: PlateMatch): void;
}

export function PlateReader({ framing, onMatch, ...picture }: PlateReaderProps) {
  const { TextReader } = useDevices().camera;
  const matcher = useAppSelector(selectPlateMatcher);
  const watch = useMemo(() => watchPlates(matcher), [matcher]);

  // Frames come from another thread, so some arrive after the camera has gone.
  const listener = useRef<(frame: TextFrame) => void>(undefined);
  useEffect(() => {
    listener.current = frame => {
      const match = watch(linesInGuide(frame, framing));
      if (match) {
        onMatch(match);
      }
    };
    return () => {
      listener.current = undefined;
    };
  });

  return <TextReader {...picture} onText={useCallback(frame => listener.current?.(frame), [])} />;
}
