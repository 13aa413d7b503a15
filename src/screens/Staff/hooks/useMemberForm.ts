import { RuleError, type StaffDetails, staffForm, type StaffMember } from '@baytill/domain';
import { toast, useConfirm, useZodForm } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectAuthor } from '../../../redux/selectors/session';
import { syncNow } from '../../../redux/thunks/sync';
import type { CallFailure } from '../../../services/backend';
import { useAddStaffMutation, useEditStaffMutation, useRemoveStaffMutation } from '../../../services/staffService';

const STEP_DOWN = {
  title: 'Step down as owner?',
  message: 'You will lose reports, refunds and these settings. Only another owner can give them back.',
  yes: 'Step down',
};

export function useMemberForm(member: StaffMember | undefined, onRemoved: () => void) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isMe = useAppSelector(selectAuthor).id === member?.id;
  const [addStaff] = useAddStaffMutation();
  const [editStaff] = useEditStaffMutation();
  const [removeStaff] = useRemoveStaffMutation();

  async function add(details: StaffDetails) {
    await addStaff(details)
      .unwrap()
      .catch((failure: CallFailure) => {
        // The form has checked all but whether the address is taken.
        throw failure.status === 400 ? new RuleError(failure.message, 'email') : failure;
      });
    toast.done(`${details.name} can now sign in`);
  }

  async function edit(id: string, details: StaffDetails) {
    if (isMe && details.role !== 'owner' && !(await confirm(STEP_DOWN))) {
      throw new RuleError('Not saved. You are still an owner.', 'role');
    }
    await editStaff({ id, ...details }).unwrap();
    dispatch(syncNow());
    toast.done('Saved');
  }

  async function remove({ id, name }: StaffMember) {
    const sure = await confirm({
      title: isMe ? 'Remove yourself?' : `Remove ${name}?`,
      message: `${isMe ? 'You' : 'They'} will be signed out everywhere and cannot sign in again. Past sales and work orders stay as they are.`,
      yes: 'Yes, remove',
    });
    if (sure) {
      await removeStaff(id).unwrap();
      onRemoved();
      toast.done(`${name} was removed`);
    }
  }

  return {
    form: useZodForm(staffForm, member ?? { name: '', email: '', role: 'cashier' }),
    save: (details: StaffDetails) => (member ? edit(member.id, details) : add(details)),
    remove,
  };
}
