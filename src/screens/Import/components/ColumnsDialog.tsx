import { type ColumnMatch, dotted, IMPORT_FIELDS, type ImportKind, type ImportPreview } from '@baytill/domain';
import { z } from 'zod';
import { FormDialog, SelectField, useZodForm } from '../../../components';

const NO_COLUMN = -1;

const matchForm = z
  .record(z.string(), z.number())
  .transform(chosen => Object.fromEntries(Object.entries(chosen).filter(([, column]) => column !== NO_COLUMN)));

/** A, B, ... Z, AA, as a spreadsheet heads its columns. */
const columnLetters = (at: number): string =>
  at < 0 ? '' : columnLetters(Math.floor(at / 26) - 1) + String.fromCharCode(65 + (at % 26));

interface ColumnsDialogProps {
  kind: ImportKind;
  preview: ImportPreview;
  onSave(columns: ColumnMatch): unknown;
  onClose(): void;
}

export function ColumnsDialog({ kind, preview: { headings, columns }, ...dialog }: ColumnsDialogProps) {
  const fields = Object.entries(IMPORT_FIELDS[kind]);
  const form = useZodForm(matchForm, Object.fromEntries(fields.map(([field]) => [field, columns[field] ?? NO_COLUMN])));
  const choices = [
    { value: NO_COLUMN, label: 'Not in this file' },
    ...headings.flatMap(({ heading, example }, at) =>
      heading || example ? { value: at, label: dotted(columnLetters(at), heading, example) } : [],
    ),
  ];
  return (
    <FormDialog title="Match the columns" saveLabel="Show preview" form={form} {...dialog}>
      {fields.map(([field, label]) => (
        <SelectField key={field} form={form} name={field} label={label} choices={choices} />
      ))}
    </FormDialog>
  );
}
