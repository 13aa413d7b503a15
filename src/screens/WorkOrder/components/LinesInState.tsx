import type { Job, LineState } from '@baytill/domain';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../../components';
import { QuotedLines } from '../../../components/orders/LineList';
import { LINE_STATES } from '../choices';

interface LinesInStateProps extends Omit<Job, 'order'> {
  state: Exclude<LineState, 'approved'>;
  onPress?(lineId: string): unknown;
  /** At the right of the title. */
  children?: ReactNode;
}

/** Proposed or declined work, which stands outside the total. Nothing if there is none. */
export function LinesInState({ state, lines, children, ...list }: LinesInStateProps) {
  const shown = lines.filter(line => line.state === state);
  return shown.length === 0 ? null : (
    <>
      <SectionTitle title={LINE_STATES.find(({ value }) => value === state)!.label}>{children}</SectionTitle>
      <QuotedLines {...list} unbilled lines={shown} />
    </>
  );
}
