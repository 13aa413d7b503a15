import { type DayRange, exportFileName, type ExportSheet } from '@baytill/domain';
import { ActivityIndicator } from 'react-native';
import { Icon, Row, RowGroup, type RowProps, Screen, SectionTitle } from '../../components';
import { useRest } from '../../components/basics/useRest';
import { BookPeriod } from '../../components/reports/BookPeriod';
import { usePeriod } from '../../components/reports/usePeriod';
import { palette } from '../../constants/palette';
import { useAppDispatch, useToday } from '../../redux/hooks';
import { shareServerFile } from '../../redux/thunks/share';

function ExportRow({ subject, range, ...row }: RowProps & { subject: ExportSheet | 'records'; range: DayRange }) {
  const dispatch = useAppDispatch();
  const name = exportFileName(subject, range, useToday());
  const path = `/export/${subject}?from=${range.from}&to=${range.to}`;
  const type = subject === 'records' ? 'application/json' : 'text/csv';
  const { press, slow } = useRest(() => dispatch(shareServerFile({ path, name, type })));
  return (
    <Row
      {...row}
      onPress={press}
      trailing={
        slow ? (
          <ActivityIndicator aria-label="Working" color={palette.brand} />
        ) : (
          <Icon name="share-outline" tone="brand" />
        )
      }
    />
  );
}

export function ExportScreen() {
  const period = usePeriod('This month');
  const { range } = period;
  const row = (subject: ExportSheet | 'records', icon: RowProps['icon'], title: string, detail: string) => (
    <ExportRow subject={subject} range={range} icon={icon} title={title} detail={detail} />
  );
  return (
    <Screen title="Export">
      <SectionTitle title="For your books" />
      <BookPeriod period={period} saveLabel="Use these days" />
      <RowGroup>
        {row('sales', 'receipt-outline', 'Sales by line', 'Each line sold or refunded')}
        {row('payments', 'card-outline', 'Payments', 'Each tender, with dues and deposits')}
        {row('tax', 'calculator-outline', 'Tax by rate', 'Net and tax at each rate')}
        {row('dues', 'wallet-outline', 'Dues', 'Who owed what on the last day')}
      </RowGroup>
      <SectionTitle title="Your shop today" />
      <RowGroup>
        {row('items', 'pricetags-outline', 'Items with stock', 'Edit the sheet and import it again')}
        {row('customers', 'people-outline', 'Customers with vehicles', 'Contact details, plates and dues')}
        {row('records', 'archive-outline', 'All records', 'The whole history, as one JSON file')}
      </RowGroup>
    </Screen>
  );
}
