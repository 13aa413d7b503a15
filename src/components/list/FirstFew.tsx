import { Fragment, type ReactNode, useState } from 'react';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { Txt } from '../basics/Txt';
import { Row, RowGroup } from './Row';

const EACH_TIME = 25;

interface FirstFewProps<Entry> {
  entries: readonly Entry[];
  renderRow(entry: Entry): ReactNode;
  /** Said when there are none. */
  none?: string;
  atFirst?: number;
}

/**
 * One of several lists on a screen: its first rows, and more on request. Rows are keyed
 * by place, so that new search results reuse the views of the old. They must hold no state.
 */
export function FirstFew<Entry extends { id: string }>({
  entries,
  renderRow,
  none,
  atFirst = 5,
}: FirstFewProps<Entry>) {
  const [more, setMore] = useState(0);
  const shown = atFirst + more;
  const left = entries.length - shown;
  return entries.length === 0 ? (
    <Card>
      <Txt size={14} tone="muted">
        {none}
      </Txt>
    </Card>
  ) : (
    <RowGroup>
      {entries.slice(0, shown).map((entry, place) => (
        <Fragment key={place}>{renderRow(entry)}</Fragment>
      ))}
      {left > 0 && (
        <Row
          title={`Show more (${left})`}
          tone="brand"
          trailing={<Icon name="chevron-down" tone="brand" />}
          onPress={() => setMore(more + EACH_TIME)}
        />
      )}
    </RowGroup>
  );
}
