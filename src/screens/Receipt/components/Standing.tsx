import { formatDateTime, isFullyRefunded, type Receipt, type ReceiptRow, showNumber } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { Notice, Row, RowGroup } from '../../../components';
import { useShop } from '../../../redux/hooks';
import type { StackNavigation } from '../../../types/routes';

function warningOf(receipt: Receipt): string | undefined {
  if (receipt.record.duplicateOf) {
    return `Another device ${receipt.kind === 'sale' ? 'charged' : 'dealt with'} this first, so it is a duplicate. It does not count in sales or stock, but its money stays in the shift.`;
  }
  if (receipt.kind === 'sale' && receipt.refunds.length > 0) {
    return isFullyRefunded({ sale: receipt.record, refunds: receipt.refunds })
      ? 'This sale has been refunded in full.'
      : 'Part of this sale has been refunded.';
  }
  if (receipt.kind === 'account' && receipt.correction) {
    return `This payment has been ${receipt.correction.replacementId ? 'corrected' : 'cancelled'}.`;
  }
}

interface Link extends Pick<ReceiptRow, 'kind'> {
  id: string | null | undefined;
  title: string;
  at?: string;
}

function linksOf(receipt: Receipt): Link[] {
  switch (receipt.kind) {
    case 'sale':
      return [
        { kind: 'sale', id: receipt.record.duplicateOf, title: 'Original sale' },
        ...receipt.refunds.map((refund): Link => ({
          kind: 'refund',
          id: refund.id,
          title: `Refund ${showNumber(refund)}`,
          at: refund.createdAt,
        })),
      ];
    case 'refund':
      return [{ kind: 'sale', id: receipt.record.saleId, title: `Sale ${receipt.record.saleNumber}` }];
    case 'account': {
      const { record, correction } = receipt;
      return [
        { kind: 'dues', id: correction?.replacementId, title: 'Corrected payment' },
        { kind: 'dues', id: record.reversesId ?? record.replacesId, title: 'Original payment' },
      ];
    }
  }
}

/** What has become of a receipt since, with the way to each receipt that it is tied to. */
export function Standing({ receipt }: { receipt: Receipt }) {
  const navigation = useNavigation<StackNavigation>();
  const shop = useShop();
  const warning = warningOf(receipt);
  return (
    <>
      {warning ? <Notice message={warning} /> : null}
      <RowGroup>
        {linksOf(receipt).map(({ kind, id, title, at }) =>
          id ? (
            <Row
              key={id}
              icon={kind === 'refund' ? 'arrow-undo-outline' : 'receipt-outline'}
              title={title}
              detail={at && formatDateTime(at, shop)}
              onPress={() => navigation.isFocused() && navigation.push('Receipt', { kind, id })}
            />
          ) : null,
        )}
      </RowGroup>
    </>
  );
}
