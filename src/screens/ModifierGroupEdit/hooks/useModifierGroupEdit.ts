import { amountAsText, modifierGroupForm, saveModifierGroup } from '@baytill/domain';
import { useMemo } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../../components';
import { useCommit, useRecord, useShop } from '../../../redux/hooks';
import { selectById } from '../../../redux/selectors/records';

const BLANK_OPTION = { name: '', priceDelta: '' };

export function useModifierGroupEdit(id: string | undefined) {
  const shop = useShop();
  const commit = useCommit();
  const group = useRecord('ModifierGroup', id);
  const schema = useMemo(() => modifierGroupForm(shop), [shop]);
  const form = useZodForm(schema, {
    name: group?.name ?? '',
    required: group?.required ?? false,
    multi: group?.multi ?? false,
    options: group?.options.map(({ name, priceDelta }) => ({ name, priceDelta: amountAsText(priceDelta, shop) })) ?? [
      BLANK_OPTION,
    ],
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  return {
    form,
    options: fields,
    noCharge: amountAsText(0, shop),
    addOption: () => append(BLANK_OPTION),
    removeOption: remove,
    save: (edits: z.output<typeof schema>) =>
      commit((ctx, { state }) => saveModifierGroup(ctx, edits, selectById(state, 'ModifierGroup', id))),
  };
}
