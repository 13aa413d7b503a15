import {
  MONEY_TENDERS,
  numberAsText,
  previewRefund,
  recordsOf,
  refundableLines,
  refundForm,
  refundSale,
  type SaleStanding,
  standingPayments,
} from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { toast, useZodForm } from '../../../components';
import { useOwnerApproval } from '../../../components/people/useOwnerApproval';
import { useShiftGate } from '../../../components/shifts/useShiftGate';
import { useCommit, useMoney, useShop } from '../../../redux/hooks';
import { selectAuthor } from '../../../redux/selectors/session';
import { selectCurrentShift } from '../../../redux/selectors/shifts';
import { readStanding } from '../../../storage/queries/receipts';
import type { StackNavigation } from '../../../types/routes';

/** Money goes back the way that most of it came. */
function usualTender({ payments }: SaleStanding) {
  const [largest] = standingPayments(payments)
    .filter(({ tender }) => tender !== 'on_account')
    .sort((a, b) => b.amount - a.amount);
  return MONEY_TENDERS.find(tender => tender === largest?.tender) ?? 'cash';
}

export function useRefund(standing: SaleStanding) {
  const navigation = useNavigation<StackNavigation>();
  const { locale } = useShop();
  const money = useMoney();
  const commit = useCommit();
  const { approve, approvalPrompt } = useOwnerApproval();
  const { ensureShift, shiftPrompt } = useShiftGate();

  const lines = useMemo(() => refundableLines(standing).filter(({ left }) => left > 0), [standing]);
  const schema = useMemo(() => refundForm(lines, locale), [lines, locale]);
  const quantities = (whole: boolean) =>
    Object.fromEntries(lines.map(({ line, left }) => [line.id, numberAsText(whole ? left : 0, locale)]));
  const form = useZodForm(schema, {
    quantities: quantities(true),
    reason: '',
    tender: usualTender(standing),
    reference: '',
    restock: true,
  });
  const chosen = schema.shape.quantities.safeParse(useWatch({ control: form.control, name: 'quantities' })).data;

  async function refund(request: z.output<typeof schema>) {
    const asked = previewRefund(standing, request.quantities);
    if (asked.lines.length === 0) {
      return toast.problem('Choose what to refund.');
    }
    const question = { title: `Refund ${money(asked.total)}?`, message: 'A refund cannot be undone.', yes: 'Refund' };
    const owner = (await ensureShift()) && (await approve(question));
    if (owner) {
      const changes = await commit(
        async (ctx, { read, state }) =>
          refundSale(ctx, await readStanding(read, standing.sale.id), {
            ...request,
            shift: selectCurrentShift(state),
            servedBy: selectAuthor(state),
          }),
        { as: owner },
      );
      navigation.replace('Receipt', { kind: 'refund', id: recordsOf(changes, 'Refund')[0]!.id, fresh: true });
    }
  }

  return {
    form,
    lines,
    /** Undefined while a quantity is mistyped. */
    preview: chosen && previewRefund(standing, chosen),
    chooseAll: (whole: boolean) => form.setValue('quantities', quantities(whole), { shouldValidate: true }),
    refund,
    shiftPrompt,
    approvalPrompt,
  };
}

export type RefundForm = ReturnType<typeof useRefund>['form'];
