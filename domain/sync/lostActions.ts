import { isResident } from '../indexes/workingSet';
import { groupBy } from '../lists';
import type { Change } from '../records';
import { compareText } from '../search';
import { actionIdOf } from './actionProblem';

const isMarked = ({ record }: Change) =>
  Boolean(('duplicateOf' in record && record.duplicateOf) || ('mergedInto' in record && record.mergedInto));

/** What the server once marked as the later of two goes last, so that it comes to the same marks again. */
const turn = (action: readonly Change[]) => (action.some(isMarked) ? 2 : isResident(action[0]!.entity) ? 0 : 1);

/** Records that a restored server has lost, as actions in the order to send them. A sale goes with its payments. */
export function lostActions(lost: readonly Change[]): Change[][] {
  // A Resolution has the id of the record that it settles.
  const actions = groupBy(lost, change =>
    change.entity === 'Resolution' ? `done ${change.record.id}` : actionIdOf(change),
  );
  return [...actions.values()].sort(
    (a, b) => turn(a) - turn(b) || compareText(a[0]!.record.updatedAt, b[0]!.record.updatedAt),
  );
}
