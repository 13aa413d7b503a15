import { printerForm, type PrinterSettings, testSlip } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { submitForm, toast, useConfirm, useZodForm } from '../../../components';
import { usePrinterSettings, useSendToPrinter } from '../../../components/receipts/usePrint';
import { useAppDispatch, useShop } from '../../../redux/hooks';
import { printerChanged } from '../../../redux/slices/printerSlice';

const USUAL = { host: '', port: '9100', columns: 48, make: 'epson', printAfterSale: true, opensDrawer: true } as const;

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
  const send = useSendToPrinter();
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
        toast.done('Test page printed');
      }
    });

  async function forget() {
    if (await confirm(FORGET)) {
      dispatch(printerChanged(null));
      form.reset(USUAL);
    }
  }

  return { form, save, test, forget: saved && forget };
}
