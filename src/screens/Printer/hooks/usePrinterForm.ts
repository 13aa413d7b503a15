import { printerForm, type PrinterSettings, testSlip } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { submitForm, toast, useConfirm, useZodForm } from '../../../components';
import { usePrinterSettings, useSendToPrinter } from '../../../components/receipts/usePrint';
import { PrinterUnanswered } from '../../../devices/ReceiptPrinter';
import { useAppDispatch, useShop } from '../../../redux/hooks';
import { printerChanged } from '../../../redux/slices/printerSlice';

const USUAL = {
  host: '',
  port: '9100',
  columns: 48,
  make: 'epson',
  printAfterSale: true,
  opensDrawer: true,
  mute: false,
} as const;

const FORGET = {
  title: 'Forget this printer?',
  message: 'This device will stop printing and opening the drawer.',
  yes: 'Forget',
};

export function usePrinterForm() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const shop = useShop();
  const saved = usePrinterSettings();
  const [unanswered, setUnanswered] = useState(false);
  const send = useSendToPrinter(error => error instanceof PrinterUnanswered && setUnanswered(true));
  const form = useZodForm(printerForm, saved ? { ...saved, port: String(saved.port) } : USUAL);

  function save(settings: PrinterSettings) {
    dispatch(printerChanged(settings));
    toast.done('Printer saved');
    navigation.goBack();
  }

  /** Tries what is typed, before it is saved. */
  const test = () =>
    submitForm(form, async settings => {
      if (await send({ slip: testSlip(shop, settings) }, settings)) {
        toast.done(settings.mute ? 'Test page sent' : 'Test page printed');
      }
    });

  async function forget() {
    if (await confirm(FORGET)) {
      dispatch(printerChanged(null));
      form.reset(USUAL);
    }
  }

  return { form, save, test, unanswered, mayBeMute: unanswered || saved?.mute, forget: saved && forget };
}
