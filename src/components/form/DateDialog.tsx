import { instantAt, shopClock, shopDay } from '@baytill/domain';
import { useState } from 'react';
import { useDevices } from '../../devices/useDevices';
import { useNow, useShop } from '../../redux/hooks';
import { layout } from '../../styles/layout';
import { Button } from '../basics/Button';
import { Dialog } from '../dialog/Dialog';

interface DateDialogProps {
  title: string;
  /** `date` takes and gives a shop day; `datetime` an instant. */
  mode: 'date' | 'datetime';
  value?: string | null;
  onPick(value: string): unknown;
  onClose(): void;
}

const two = (value: number) => String(value).padStart(2, '0');

/** Picks by the shop's wall clock, wherever the device thinks it is. */
export function DateDialog({ title, mode, value, onPick, onClose }: DateDialogProps) {
  const { DatePicker } = useDevices();
  const { timeZone, locale } = useShop();
  const now = useNow();
  const [shown, setShown] = useState(() => {
    const instant = value && mode === 'date' ? instantAt(value, '12:00', timeZone) : (value ?? now);
    return new Date(`${shopDay(instant, timeZone)}T${shopClock(instant, timeZone)}:00`);
  });

  function done() {
    const day = `${shown.getFullYear()}-${two(shown.getMonth() + 1)}-${two(shown.getDate())}`;
    onClose();
    return onPick(
      mode === 'date' ? day : instantAt(day, `${two(shown.getHours())}:${two(shown.getMinutes())}`, timeZone),
    );
  }

  return (
    <Dialog title={title} onClose={onClose} footer={<Button label="Done" onPress={done} style={layout.fill} />}>
      <DatePicker mode={mode} value={shown} locale={locale} onChange={setShown} />
    </Dialog>
  );
}
