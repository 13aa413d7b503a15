import {
  asPackageLine,
  checkBill,
  type PackageDetails,
  packageForm,
  type PackageLine,
  packageLines,
  priceBill,
  savePackage,
} from '@baytill/domain';
import { useController } from 'react-hook-form';
import { useZodForm } from '../../../components';
import { useAppSelector, useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectPriceList } from '../../../redux/selectors/orders';
import { selectById } from '../../../redux/selectors/records';

export function usePackageEdit(packageId: string | undefined) {
  const shop = useShop();
  const commit = useCommit();
  const prices = useAppSelector(selectPriceList);
  const stored = useRecord('ServicePackage', packageId);
  const form = useZodForm(packageForm, { name: stored?.name ?? '', lines: stored ? packageLines(stored, prices) : [] });
  const { field, fieldState } = useController({ control: form.control, name: 'lines' });
  const lines = field.value;

  function setLines(next: PackageLine[]) {
    checkBill(shop, { lines: next });
    field.onChange(next);
  }

  return {
    form,
    stored,
    lines,
    linesError: fieldState.error?.message,
    bill: priceBill(shop, { lines }),
    addLine: (line: PackageLine) => setLines([...lines, asPackageLine(line, prices)]),
    editLine: (edited: PackageLine) =>
      setLines(lines.map(line => (line.id === edited.id ? asPackageLine(edited, prices) : line))),
    removeLine: (lineId: string) => setLines(lines.filter(({ id }) => id !== lineId)),
    save: (details: PackageDetails) =>
      commit((ctx, { state }) => savePackage(ctx, details, selectById(state, 'ServicePackage', packageId))),
  };
}
