import type { Shop } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { type MenuActions, MenuDialog } from '../../../components';
import { TaxDialog } from '../../../components/catalogue/TaxDialog';
import { useChecklist } from '../hooks/useChecklist';

export type Question = 'unit' | 'tax' | 'taxRate' | 'items';

/** A step that one tap can answer. `ask` moves on to another question, or to none. */
export function ChecklistQuestion({ question, ask }: { question: Question; ask(next?: Question): void }) {
  const navigation = useNavigation();
  const { hasTax, answer } = useChecklist();
  const close = () => ask(undefined);
  if (question === 'taxRate') {
    return <TaxDialog onClose={close} />;
  }

  const countIn = (odometerUnit: Shop['odometerUnit']) => () => answer({ odometerUnit, odometerUnitChosen: true });
  const chargeTax = (taxInclusive: boolean) => async () => {
    await answer({ chargesTax: true, taxInclusive });
    return hasTax || ask('taxRate');
  };
  const menus: Record<typeof question, { title: string; actions: MenuActions }> = {
    unit: {
      title: 'What do odometers show?',
      actions: [
        { icon: 'speedometer-outline', title: 'Kilometres', onPress: countIn('km') },
        { icon: 'speedometer-outline', title: 'Miles', onPress: countIn('mi') },
      ],
    },
    tax: {
      title: 'Do your prices include tax?',
      actions: [
        {
          icon: 'pricetag-outline',
          title: 'Prices include tax',
          detail: 'As is usual with VAT or GST',
          onPress: chargeTax(true),
        },
        {
          icon: 'add-circle-outline',
          title: 'Tax is added to prices',
          detail: 'As is usual with sales tax',
          onPress: chargeTax(false),
        },
        {
          icon: 'remove-circle-outline',
          title: 'I charge no tax',
          onPress: () => answer({ chargesTax: false, defaultTaxId: null }),
        },
      ],
    },
    items: {
      title: 'Bring in your items',
      actions: [
        {
          icon: 'cloud-upload-outline',
          title: 'Import a file',
          detail: 'From Loyverse, Square or a spreadsheet',
          onPress: () => navigation.navigate('Import'),
        },
        { icon: 'create-outline', title: 'Type in an item', onPress: () => navigation.navigate('ItemEdit', {}) },
      ],
    },
  };
  return <MenuDialog {...menus[question]} onClose={close} />;
}
