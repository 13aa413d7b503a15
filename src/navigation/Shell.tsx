import { type ComponentType, useEffect, useState } from 'react';
import { Breakdown } from '../components/states/CrashGuard';
import { Launch } from '../components/states/Launch';
import { Updating } from '../components/states/Updating';
import { useAppSelector } from '../redux/hooks/useStore';
import type { NavigatorProps } from './Navigator';

export interface ShellProps extends NavigatorProps {
  /** Starts the app again from storage. */
  onRestart(): void;
}

/** The screens' code loads while storage is being read. `lazy` would not ask for it until that had ended. */
function useScreensCode() {
  const [code, setCode] = useState<{ Navigator: ComponentType<NavigatorProps> }>();
  useEffect(() => {
    import('./Navigator').then(({ Navigator }) => setCode({ Navigator }));
  }, []);
  return code;
}

/** Shows nothing of the shop until storage has been read, and never an empty shop in place of a failed read. */
export function Shell({ onRestart, ref }: ShellProps) {
  const { phase, message } = useAppSelector(state => state.session);
  const code = useScreensCode();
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
    <>
      {code && phase !== 'starting' ? <code.Navigator ref={ref} /> : <Launch />}
      <Updating />
    </>
  );
}
