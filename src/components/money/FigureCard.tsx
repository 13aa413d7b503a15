import type { Figure } from '@baytill/domain';
import { BillCard, BillRow } from '..';

export const FigureCard = ({ rows }: { rows: readonly Figure[] }) => (
  <BillCard>
    {rows.map(row => (
      <BillRow key={row.label} {...row} />
    ))}
  </BillCard>
);
