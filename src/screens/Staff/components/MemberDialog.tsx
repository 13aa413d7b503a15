import { LAST_OWNER_STAYS, type Role, ROLE_NAMES, ROLES, type StaffMember } from '@baytill/domain';
import { useWatch } from 'react-hook-form';
import { Button, ChipsField, FormDialog, Notice, TextField } from '../../../components';
import { layout } from '../../../styles/layout';
import { useMemberForm } from '../hooks/useMemberForm';

const ROLE_CHOICES = ROLES.map(role => ({ value: role, label: ROLE_NAMES[role] }));

const ROLE_HINTS: Record<Role, string> = {
  owner: 'Can do everything, including refunds, reports, prices and staff.',
  advisor: 'Checks vehicles in, runs and bills work orders, and collects dues.',
  cashier: 'Sells at the counter, parks tickets, takes payments and runs a shift.',
};

interface MemberDialogProps {
  /** Absent for someone new. */
  member?: StaffMember;
  lastOwner?: boolean;
  onClose(): void;
}

export function MemberDialog({ member, lastOwner, onClose }: MemberDialogProps) {
  const { form, save, remove } = useMemberForm(member, onClose);
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormDialog
      title={member ? 'Edit staff member' : 'New staff member'}
      form={form}
      onSave={save}
      onClose={onClose}
      secondary={
        member &&
        !lastOwner && <Button kind="danger" label="Remove" onPress={() => remove(member)} style={layout.fill} />
      }
    >
      <TextField form={form} name="name" label="Name" kind="name" hint={member && `Signs in as ${member.email}`} />
      {!member && <TextField form={form} name="email" label="E-mail" kind="email" hint="Their passcodes go here." />}
      {lastOwner ? (
        <Notice mood="info" message={LAST_OWNER_STAYS} />
      ) : (
        <ChipsField form={form} name="role" label="Role" choices={ROLE_CHOICES} hint={ROLE_HINTS[role]} />
      )}
    </FormDialog>
  );
}
