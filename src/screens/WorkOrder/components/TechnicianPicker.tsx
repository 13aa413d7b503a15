import {
  assignNewTechnician,
  createSearch,
  editOrder,
  foldText,
  retireTechnician,
  sortByName,
  type Technician,
} from '@baytill/domain';
import { Button, Icon, PickerDialog, Row, useConfirm } from '../../../components';
import { Initials } from '../../../components/basics/Initials';
import { useAll, useRecord } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';

const search = createSearch<Technician>(({ name }) => [name]);

export function TechnicianPicker({ view: { order }, onClose }: SheetProps) {
  const confirm = useConfirm();
  const change = useJobCommit(order.id);
  const technicians = sortByName(useAll('Technician'));
  const current = useRecord('Technician', order.technicianId);
  const assign = (technicianId: string | null) =>
    change((_, job) => editOrder(job.order, { technicianId })).then(onClose);

  async function retire(technician: Technician) {
    const question = {
      title: `Remove ${technician.name} from the list?`,
      message: 'Their other orders keep their name.',
      yes: 'Remove',
    };
    if (await confirm(question)) {
      await change((_, job) => retireTechnician(job.order, technician));
    }
  }

  const addRow = (name: string) =>
    name && !technicians.some(known => foldText(known.name) === foldText(name)) ? (
      <Row
        icon="person-add-outline"
        title={`Add “${name}”`}
        tone="brand"
        onPress={() => change((ctx, job) => assignNewTechnician(ctx, job.order, name)).then(onClose)}
      />
    ) : null;
  const describe = ({ id, name }: Technician) => ({
    title: name,
    leading: <Initials name={name} />,
    trailing: id === current?.id && <Icon name="checkmark" tone="brand" />,
  });

  return (
    <PickerDialog
      title="Technician"
      placeholder="Find or add a name"
      emptyMessage="Type a name to add your first technician. They need no account."
      find={query => search(technicians, query)}
      describe={describe}
      extra={addRow}
      onPick={({ id }) => assign(id)}
      onClose={onClose}
      footer={
        current && (
          <>
            {!current.deleted && <Button kind="danger" label="Remove from list" onPress={() => retire(current)} />}
            <Button kind="secondary" label="Unassign" onPress={() => assign(null)} style={layout.fill} />
          </>
        )
      }
    />
  );
}
