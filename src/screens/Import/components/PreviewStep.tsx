import { formatNumber, type ImportPreview } from '@baytill/domain';
import { useMemo, useState } from 'react';
import { Body, Button, Card, Notice, Row, RowList, Toggle, Txt } from '../../../components';
import { useShop } from '../../../redux/hooks';
import type { ImportUpload } from '../../../services/importService';
import { layout } from '../../../styles/layout';
import type { Importing } from '../hooks/useImport';
import { ColumnsDialog } from './ColumnsDialog';
import { FileCard } from './FileCard';
import { type Outcome, OutcomeRow, OUTCOMES, OutcomeTiles } from './Outcomes';

interface PreviewStepProps {
  upload: ImportUpload;
  preview: ImportPreview;
  importing: Importing;
}

/** Problems must be seen before Confirm, so they open first. */
function firstOutcome(preview: ImportPreview): Outcome {
  const withRows = OUTCOMES.filter(({ key }) => preview[key].count > 0);
  return withRows.find(({ key }) => key === 'problems') ?? withRows[0] ?? OUTCOMES[0];
}

export function PreviewStep({ upload: { kind, file, recount = false }, preview, importing }: PreviewStepProps) {
  const { till, headings, columns, unmatched, extras, notes, recountable } = preview;
  const { locale } = useShop();
  const hasWork = preview.added.count + preview.changed.count > 0;
  const [matching, setMatching] = useState(false);
  const [outcome, setOutcome] = useState(() => firstOutcome(preview));
  const entries = useMemo(
    () => preview[outcome.key].first.map((entry, index) => ({ entry, id: outcome.key + index })),
    [preview, outcome],
  );
  const matched = Object.values(columns).map(at => headings[at]?.heading);
  const remarks = [
    extras.length > 0 && `With ${extras.join(', ')}.`,
    entries.length < preview[outcome.key].count && `The first ${formatNumber(entries.length, locale)} are listed.`,
  ].filter(Boolean);

  const header = (
    <>
      <FileCard name={file.name} detail={till ? `${till} export` : 'Spreadsheet'} onChange={importing.pickFile}>
        <Row
          icon="git-compare-outline"
          title="Columns"
          detail={matched.filter(Boolean).join(', ') || 'None matched yet'}
          onPress={() => setMatching(true)}
        />
      </FileCard>
      {unmatched.length > 0 && (
        <Notice message={`No column is matched to ${unmatched.join(' or ')}, so nothing can be added.`}>
          <Button kind="link" label="Match" aria-label="Match the columns" onPress={() => setMatching(true)} />
        </Notice>
      )}
      {notes.map(note => (
        <Notice key={note} mood="info" message={note} />
      ))}
      {recountable > 0 && (
        <Card>
          <Toggle
            label={`Replace stock levels (${formatNumber(recountable, locale)})`}
            hint="Some items already have a level here. Turn this on only if the file’s figures are newer."
            value={recount}
            onChange={value => importing.readAgain({ recount: value })}
          />
        </Card>
      )}
      <OutcomeTiles preview={preview} chosen={outcome} onChoose={setOutcome} />
      {remarks.length > 0 && (
        <Txt size={14} tone="muted">
          {remarks.join(' ')}
        </Txt>
      )}
    </>
  );

  return (
    <Body
      scroll={false}
      footer={
        <Button
          label={hasWork ? 'Confirm' : 'Nothing to import'}
          disabled={!hasWork}
          onPress={importing.confirm}
          style={layout.fill}
        />
      }
    >
      <RowList
        header={header}
        entries={entries}
        renderRow={({ entry }) => <OutcomeRow entry={entry} />}
        empty={
          <Card>
            <Txt size={14} tone="muted">
              {outcome.none}
            </Txt>
          </Card>
        }
      />
      {matching && (
        <ColumnsDialog
          kind={kind}
          preview={preview}
          onSave={chosen => importing.readAgain({ columns: chosen })}
          onClose={() => setMatching(false)}
        />
      )}
    </Body>
  );
}
