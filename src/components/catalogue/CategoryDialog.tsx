import { categoryForm, saveCategory } from '@baytill/domain';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../constants/metrics';
import { CATEGORY_COLOURS, palette } from '../../constants/palette';
import { useAll, useCommit, useRecord } from '../../redux/hooks';
import { selectAll, selectById } from '../../redux/selectors/records';
import { layout } from '../../styles/layout';
import { Field, FormDialog, Icon, Tap, TextField, useZodForm } from '..';
import { DeleteButton } from './DeleteButton';
import type { EditorProps } from './EditorProps';

export function CategoryDialog({ id, onSaved, onClose }: EditorProps) {
  const commit = useCommit();
  const category = useRecord('Category', id);
  const taken = useAll('Category').map(({ colour }) => colour);
  const unused = Object.values(CATEGORY_COLOURS).find(colour => !taken.includes(colour));
  const form = useZodForm(categoryForm, {
    name: category?.name ?? '',
    colour: category?.colour ?? unused ?? CATEGORY_COLOURS.Grey,
  });
  const { field } = useController({ control: form.control, name: 'colour' });
  return (
    <FormDialog
      title={id ? 'Edit category' : 'New category'}
      form={form}
      onClose={onClose}
      onSave={async fields => {
        const [saved] = await commit((ctx, { state }) =>
          saveCategory(ctx, fields, selectAll(state, 'Category'), selectById(state, 'Category', id)),
        );
        onSaved?.(saved!.record.id);
      }}
      secondary={id ? <DeleteButton entity="Category" id={id} onDeleted={onClose} /> : null}
    >
      <TextField form={form} name="name" label="Name" placeholder="Filters" autoFocus={!id} />
      <Field label="Colour" hint="Marks its items at the Counter.">
        <View role="radiogroup" aria-label="Colour" style={layout.wrap}>
          {Object.entries(CATEGORY_COLOURS).map(([name, colour]) => (
            <Tap
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={colour === field.value}
              onPress={() => field.onChange(colour)}
              style={[styles.swatch, { backgroundColor: colour }, colour === field.value && styles.chosen]}
            >
              {colour === field.value && <Icon name="checkmark" size={24} tone="onBrand" />}
            </Tap>
          ))}
        </View>
      </Field>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '22%',
    flexGrow: 1,
    height: TARGET,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: 2, borderColor: palette.ink },
});
