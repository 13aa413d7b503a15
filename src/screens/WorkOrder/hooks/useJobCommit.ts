import { type Change, type CommandContext, type Job, ORDER_CLOSED, RuleError } from '@baytill/domain';
import { useCommit } from '../../../redux/hooks';
import { selectJob } from '../../../redux/selectors/orders';
import type { Command } from '../../../redux/thunks/commit';

type JobCommand = (ctx: CommandContext, job: Job, from: Parameters<Command>[1]) => Change[] | Promise<Change[]>;

/** Runs a command on the order as it stands at its turn to write. Another device may have closed it by then. */
export function useJobCommit(orderId: string) {
  const commit = useCommit();
  return (command: JobCommand) =>
    commit((ctx, from) => {
      const job = selectJob(from.state, orderId);
      if (!job) {
        throw new RuleError(ORDER_CLOSED);
      }
      return command(ctx, job, from);
    });
}
