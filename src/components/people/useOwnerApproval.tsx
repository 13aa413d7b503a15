import type { Author } from '@baytill/domain';
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectApprovers } from '../../redux/selectors/people';
import { selectAuthor } from '../../redux/selectors/session';
import { Chips } from '../basics/Chips';
import { Notice } from '../basics/Notice';
import { Txt } from '../basics/Txt';
import { Dialog } from '../dialog/Dialog';
import { useConfirm } from '../dialog/DialogHost';
import { PinCheck } from './PinCheck';

type Question = Parameters<ReturnType<typeof useConfirm>>[0];
type Answer = (owner?: Author) => void;

function ApprovalDialog({ title, message, answer }: Question & { answer: Answer }) {
  const owners = useAppSelector(selectApprovers);
  const [chosenId, setChosenId] = useState<string>();
  const owner = owners.find(({ id }) => id === chosenId) ?? owners[0];
  return (
    <Dialog title={title} onClose={() => answer()}>
      <Txt tone="slate">The owner must approve this. {message}</Txt>
      {owners.length > 1 && (
        <Chips
          choices={owners.map(({ id, name }) => ({ value: id, label: name }))}
          value={owner?.id}
          onChange={setChosenId}
        />
      )}
      {owner ? (
        <PinCheck userId={owner.id} prompt={`${owner.name}, enter your PIN`} onProved={answer} />
      ) : (
        <Notice message="No owner is signed in on this device." />
      )}
    </Dialog>
  );
}

/**
 * Asks before something that only the owner may do. The owner just confirms; anyone else needs an owner's PIN.
 * `approve` gives the owner to commit as, or undefined. Render `approvalPrompt`.
 */
export function useOwnerApproval() {
  const author = useAppSelector(selectAuthor);
  const confirm = useConfirm();
  const [asked, setAsked] = useState<Question & { answer: Answer }>();

  async function approve(question: Question): Promise<Author | undefined> {
    if (author.role === 'owner') {
      return (await confirm(question)) ? author : undefined;
    }
    const owner = await new Promise<Author | undefined>(answer => setAsked({ ...question, answer }));
    setAsked(undefined);
    return owner;
  }

  return { approve, approvalPrompt: asked && <ApprovalDialog {...asked} /> };
}
