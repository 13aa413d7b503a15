import { editOrderLine, removeOrderLine, restoreOrderLine, type WorkOrderLine } from '@baytill/domain';
import { useState } from 'react';
import { Chips, Field, Row, toast } from '../../../components';
import { LineDialog } from '../../../components/lines';
import { LINE_STATES } from '../choices';
import { useJobCommit } from '../hooks/useJobCommit';
import type { SheetProps } from '../types';
import { LineTermsDialog } from './LineTermsDialog';

export function OrderLineDialog({ view, line, onClose }: SheetProps & { line: WorkOrderLine }) {
  const change = useJobCommit(line.orderId);
  const [state = line.state, setState] = useState<WorkOrderLine['state']>();
  const [onTerms, setOnTerms] = useState(false);

  // The terms have their own dialog, which may have saved since this one opened.
  const save = (edited: WorkOrderLine) =>
    change((ctx, job) =>
      editOrderLine(ctx, job, line.id, { ...edited, state, warranty: line.warranty, free: line.free }),
    );

  async function remove() {
    await change((_, job) => removeOrderLine(job, line.id));
    toast.done(`${line.name} removed`, {
      label: 'Undo',
      onPress: () => change((ctx, job) => restoreOrderLine(ctx, job, line)),
    });
  }

  return (
    <>
      <LineDialog line={line} onSave={save} onRemove={remove} onClose={onClose}>
        <Field label="Approval">
          <Chips wrap choices={LINE_STATES} value={state} onChange={setState} />
        </Field>
        <Row
          icon="shield-checkmark-outline"
          title="Warranty and free work"
          detail={line.free ? 'This line is free' : line.warranty ? 'This line carries a warranty' : undefined}
          onPress={() => setOnTerms(true)}
        />
      </LineDialog>
      {onTerms && <LineTermsDialog view={view} line={line} onClose={() => setOnTerms(false)} />}
    </>
  );
}
