import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevices } from '../../devices/useDevices';

/** Asks for the camera. `allowed` is undefined until the answer, and `inView` is whether it should be running. */
export function useCameraAccess() {
  const { camera } = useDevices();
  const focused = useIsFocused();
  const [allowed, setAllowed] = useState<boolean>();
  const [inFront, setInFront] = useState(true);

  useEffect(() => {
    const take = (answer: Promise<boolean>) => answer.then(setAllowed, () => setAllowed(false));
    take(camera.requestAccess());
    const listener = AppState.addEventListener('change', state => {
      setInFront(state !== 'background');
      // The user may be back from the device's settings. Asking again here would loop, as the question itself leaves the app.
      if (state === 'active') {
        take(camera.hasAccess());
      }
    });
    return () => listener.remove();
  }, [camera]);

  return { allowed, inView: focused && inFront };
}
