import type { PrinterSettings, Slip } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useDevices } from '../../devices/useDevices';
import { useAppSelector, useShop } from '../../redux/hooks';
import { printerBytes, type PrintJob } from '../../services/printerBytes';
import { toast } from '../basics/toast';

export const usePrinterSettings = () => useAppSelector(state => state.printer.settings);

/** Sends a job, and resolves with whether the printer took it. A failure shows as a toast. */
export function useSendToPrinter(onFailure?: (error: unknown) => void) {
  const { printer } = useDevices();
  const shop = useShop();
  return async (job: PrintJob, settings: PrinterSettings): Promise<boolean> => {
    try {
      await printer(settings).print(printerBytes(job, settings, shop), settings);
      return true;
    } catch (error) {
      toast.problem(error);
      onFailure?.(error);
      return false;
    }
  };
}

/** Prints on this device's printer, or offers to set one up. Resolves with whether it printed, and never throws. */
export function usePrint() {
  const navigation = useNavigation();
  const settings = usePrinterSettings();
  const send = useSendToPrinter();
  return async (slip: Slip): Promise<boolean> => {
    if (!settings) {
      toast.problem('This device has no printer yet.', {
        label: 'Set up',
        onPress: () => navigation.navigate('Printer'),
      });
      return false;
    }
    const printed = await send({ slip }, settings);
    if (printed) {
      toast.done(settings.mute ? 'Sent to the printer' : 'Printed');
    }
    return printed;
  };
}
