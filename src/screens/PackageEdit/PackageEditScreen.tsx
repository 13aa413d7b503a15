import { useState } from 'react';
import {
  Button,
  Card,
  FormScreen,
  Notice,
  Row,
  RowGroup,
  SectionTitle,
  TextField,
  toast,
  TotalsCard,
  Txt,
} from '../../components';
import { DeleteButton } from '../../components/catalogue/DeleteButton';
import { useAbandon } from '../../components/catalogue/useAbandon';
import { ItemPicker, LineDialog } from '../../components/lines';
import { LineList } from '../../components/orders/LineList';
import type { RouteProps } from '../../types/routes';
import { usePackageEdit } from './hooks/usePackageEdit';

export function PackageEditScreen({ navigation, route }: RouteProps<'PackageEdit'>) {
  const { form, stored, lines, linesError, bill, addLine, editLine, removeLine, save } = usePackageEdit(
    route.params.packageId,
  );
  const abandon = useAbandon(form);
  const [adding, setAdding] = useState(false);
  const [editingId, setEditingId] = useState<string>();
  const editing = lines.find(({ id }) => id === editingId);
  const add = () => setAdding(true);
  return (
    <FormScreen
      title={stored ? 'Edit package' : 'New package'}
      form={form}
      secondary={stored && <DeleteButton entity="ServicePackage" id={stored.id} onDeleted={abandon} />}
      onSave={async details => {
        await save(details);
        toast.done('Package saved');
        navigation.goBack();
      }}
    >
      <Card>
        <TextField form={form} name="name" label="Name" placeholder="Oil service" />
      </Card>
      <SectionTitle title="Labour and parts">
        <Button kind="link" label="+ Add" aria-label="Add a line" onPress={add} />
      </SectionTitle>
      {lines.length > 0 ? (
        <>
          <LineList lines={bill.lines} onPress={setEditingId} />
          <TotalsCard bill={bill} />
          <Txt size={12} tone="muted">
            Prices follow the catalogue unless you type your own.
          </Txt>
        </>
      ) : (
        <RowGroup>
          <Row
            icon="add"
            title="Add the first line"
            detail="An order takes all of a package's lines in one tap"
            onPress={add}
          />
        </RowGroup>
      )}
      {linesError ? <Notice mood="bad" message={linesError} /> : null}
      {adding && <ItemPicker onLine={addLine} onClose={() => setAdding(false)} />}
      {editing && (
        <LineDialog
          line={editing}
          onSave={editLine}
          onRemove={() => removeLine(editing.id)}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </FormScreen>
  );
}
