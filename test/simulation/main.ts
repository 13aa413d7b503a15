import { parseArgs } from 'node:util';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '10000' },
    first: { type: 'string', default: '1' },
    steps: { type: 'string', default: '30' },
  },
});

simulate({ count: Number(values.count), first: Number(values.first), steps: Number(values.steps) }).then(
  ({ failures, marked }) => {
    const summary = `${values.count} histories, ${failures.length} failed. Marked in conflicts: ${JSON.stringify(marked)}`;
    process.stdout.write(`${[...failures, summary].join('\n')}\n`);
    process.exitCode = failures.length > 0 ? 1 : 0;
  },
);
