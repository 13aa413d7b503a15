import { shopDay } from '@baytill/domain';
import { useEffect, useState } from 'react';
import { useDevices } from '../../devices/useDevices';
import { useShop } from './useShop';
import { useAppSelector } from './useStore';

const TICK_MS = 30_000;

/** The time by the server's clock, fresh to the half minute. */
export function useNow(): number {
  const { clock } = useDevices();
  const offsetSeconds = useAppSelector(state => Math.round(state.sync.marks.clockOffset / 1000));
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now + offsetSeconds * 1000;
}

export const useToday = () => shopDay(useNow(), useShop().timeZone);
