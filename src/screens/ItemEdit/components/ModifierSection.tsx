import type { ModifierGroup } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { Button, Card, Notice, SectionTitle, Toggle, Txt } from '../../../components';
import type { ItemForm } from '../hooks/useItemEdit';

export function ModifierSection({ form, groups }: { form: ItemForm; groups: readonly ModifierGroup[] }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name: 'modifierGroupIds' });
  return (
    <>
      <SectionTitle title="Modifier groups">
        <Button
          kind="link"
          label="+ New"
          aria-label="New modifier group"
          onPress={() => navigation.navigate('ModifierGroupEdit', {})}
        />
      </SectionTitle>
      {fieldState.error?.message ? <Notice mood="bad" message={fieldState.error.message} /> : null}
      <Card>
        {groups.length === 0 && (
          <Txt size={14} tone="muted">
            Add a group to offer options with this item, such as fitting or a size.
          </Txt>
        )}
        {groups.map(({ id, name, options }) => (
          <Toggle
            key={id}
            label={name}
            hint={options.map(option => option.name).join(', ')}
            value={field.value.includes(id)}
            onChange={on => field.onChange(on ? [...field.value, id] : field.value.filter(other => other !== id))}
          />
        ))}
      </Card>
    </>
  );
}
