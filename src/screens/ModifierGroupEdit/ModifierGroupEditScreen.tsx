import { LIMITS } from '@baytill/domain';
import { View } from 'react-native';
import {
  Button,
  Card,
  FormScreen,
  IconButton,
  SectionTitle,
  SwitchField,
  TextField,
  toast,
  Txt,
} from '../../components';
import { DeleteButton } from '../../components/catalogue/DeleteButton';
import { useAbandon } from '../../components/catalogue/useAbandon';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { useModifierGroupEdit } from './hooks/useModifierGroupEdit';
import { styles } from './styles';

export function ModifierGroupEditScreen({ navigation, route }: RouteProps<'ModifierGroupEdit'>) {
  const { id } = route.params;
  const { form, options, noCharge, addOption, removeOption, save } = useModifierGroupEdit(id);
  const abandon = useAbandon(form);
  return (
    <FormScreen
      title={id ? 'Edit modifier group' : 'New modifier group'}
      form={form}
      onSave={async fields => {
        await save(fields);
        toast.done('Modifier group saved');
        navigation.goBack();
      }}
      secondary={id ? <DeleteButton entity="ModifierGroup" id={id} onDeleted={abandon} /> : null}
    >
      <Card style={layout.stack}>
        <TextField form={form} name="name" label="Name" placeholder="Fitting" autoFocus={!id} />
        <SwitchField form={form} name="required" label="Required" hint="An option must be chosen at each sale." />
        <SwitchField form={form} name="multi" label="Multiple choice" hint="Several options can be chosen together." />
      </Card>
      <SectionTitle title="Options" />
      <Card style={layout.stack}>
        {options.map((option, index) => (
          <View key={option.id} style={styles.option}>
            <TextField form={form} name={`options.${index}.name`} label={`Option ${index + 1}`} style={layout.fill} />
            <TextField
              form={form}
              name={`options.${index}.priceDelta`}
              label="Adds"
              kind="signed"
              placeholder={noCharge}
              style={styles.price}
            />
            {options.length > 1 && (
              <View style={styles.remove}>
                <IconButton icon="close" label={`Remove option ${index + 1}`} onPress={() => removeOption(index)} />
              </View>
            )}
          </View>
        ))}
        <Txt size={12} tone="muted">
          An option adds to the item's price. Type a minus to lower it.
        </Txt>
        {options.length < LIMITS.modifiersPerLine && (
          <Button kind="secondary" icon="add" label="Add option" onPress={addOption} />
        )}
      </Card>
    </FormScreen>
  );
}
