import { RuleError } from '@baytill/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { toast } from '../basics/toast';

export type Form<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed>;

/** A form whose rules are a domain schema, from what is typed to what is stored. */
export const useZodForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaults: NoInfer<Typed>,
): Form<Typed, Parsed> => useForm({ resolver: zodResolver(schema), defaultValues: defaults as DefaultValues<Typed> });

/** Checks the form, then saves. A refusal goes beside the field that it names, or else into a toast. Nothing typed is lost. */
export const submitForm = <Typed extends FieldValues, Parsed>(
  form: Form<Typed, Parsed>,
  save: (values: Parsed) => unknown,
) =>
  form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      if (error instanceof RuleError && error.field && error.field in form.getValues()) {
        form.setError(error.field as FieldPath<Typed>, { message: error.message }, { shouldFocus: true });
      } else {
        form.setError('root', {});
        toast.problem(error);
      }
    }
  })();
