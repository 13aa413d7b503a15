import { formatDay } from '@baytill/domain';
import { useCallback, useState } from 'react';
import { Button, EmptyState, ListScreen, Loadable, SectionTitle, Txt } from '../../components';
import { SentMails } from '../../components/documents/SentMails';
import { ShareDialog } from '../../components/documents/ShareDialog';
import { BookPeriod } from '../../components/reports/BookPeriod';
import { LastSyncNote } from '../../components/reports/LastSyncNote';
import { usePeriod } from '../../components/reports/usePeriod';
import { useHistory, useRecord, useShop } from '../../redux/hooks';
import { readStatement } from '../../storage/queries/documents';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { EntryRow } from './components/EntryRow';
import { Summary } from './components/Summary';

export function StatementScreen({ route }: RouteProps<'Statement'>) {
  const { customerId } = route.params;
  const shop = useShop();
  const { timeZone } = shop;
  const customer = useRecord('Customer', customerId);
  const period = usePeriod('This month');
  const { range } = period;
  const stored = useHistory(
    useCallback(read => readStatement(read, customerId, range, timeZone), [customerId, range, timeZone]),
  );
  const entries = stored.data?.entries ?? [];
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <ListScreen
        title="Statement"
        header={
          <>
            <Txt size={20} weight="bold" numberOfLines={2}>
              {customer?.name}
            </Txt>
            <BookPeriod period={period} />
            <LastSyncNote />
            {stored.data && (
              <Summary statement={stored.data}>
                <SentMails subjectId={customerId} />
              </Summary>
            )}
            {entries.length > 0 && <SectionTitle title="Activity" />}
          </>
        }
        entries={entries}
        renderRow={entry => <EntryRow entry={entry} />}
        empty={
          <Loadable from={stored}>
            {() => (
              <EmptyState
                icon="calendar-clear-outline"
                title="Nothing on these days"
                message="Choose a longer period to see invoices and payments."
              />
            )}
          </Loadable>
        }
        footer={
          <Button label="Share statement" icon="share-outline" onPress={() => setSharing(true)} style={layout.fill} />
        }
      />
      {sharing && (
        <ShareDialog
          request={{ document: 'statement', subjectId: customerId, period: range }}
          reference={`${formatDay(range.to, shop)} ${customer?.name}`}
          customerId={customerId}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
