import { lineQuantity, type Tender, tenderLabel } from '@baytill/domain';
import { View } from 'react-native';
import { BillCard, BillRow, BillSums, Card, Divider, IconButton, Money, Txt, useConfirm } from '../../../components';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { PaymentFlow } from '../hooks/usePayment';
import { styles } from '../styles';

const HOW_TO_UNDO = {
  cash: 'Hand the cash back.',
  card: 'Cancel it on the card terminal too.',
  transfer: 'The transfer will not be recorded.',
  on_account: 'It will not go on the account.',
};

/** Longer amounts do not fit a narrow phone at the largest size. */
const FITS_LARGE = 12;

function headline({ checkout: { payable, due }, offer, part }: PaymentFlow): [caption: string, amount: number] {
  if (payable.kind === 'deposit') {
    return ['Deposit', part ?? offer.amount];
  }
  if (part && part < due) {
    return ['Paying now', part];
  }
  return due < 0 ? ['Taken too much', -due] : ['Amount due', due];
}

export function Headline({ flow, compact }: { flow: PaymentFlow; compact: boolean }) {
  const { checkout } = flow;
  const [caption, amount] = headline(flow);
  const large = useMoney()(amount).length <= FITS_LARGE && !compact;
  const align = compact ? undefined : 'center';
  return (
    <View accessible style={compact && layout.spread}>
      <Txt size={14} tone="muted" align={align}>
        {caption}
      </Txt>
      <Money amount={amount} size={large ? 40 : 28} align={align} />
      {checkout.customer && !compact && (
        <Txt size={14} weight="medium" tone="slate" align={align} numberOfLines={1}>
          {checkout.customer.name}
        </Txt>
      )}
    </View>
  );
}

function TenderRows({ checkout: { tenders, taken }, remove }: PaymentFlow) {
  const confirm = useConfirm();
  const money = useMoney();
  async function askToRemove(tender: Tender) {
    const message = `${tenderLabel(tender)}, ${money(tender.amount)}. ${HOW_TO_UNDO[tender.tender]}`;
    return (await confirm({ title: 'Remove this payment?', message, yes: 'Remove' })) && remove(tender);
  }
  return tenders.map((tender, index) => {
    const name = tender.fromDeposit ? 'Deposit held' : tenderLabel(tender);
    const label = name + (tender.reference ? ` · ref ${tender.reference}` : '');
    const row = <BillRow label={label} amount={-tender.amount} />;
    return tender.fromDeposit ? (
      <View key={index} style={taken.length > 0 && styles.besideRemove}>
        {row}
      </View>
    ) : (
      <View key={index} style={[layout.row, styles.removable]}>
        <View style={layout.fill}>{row}</View>
        <IconButton icon="close-circle" label={`Remove ${label}`} tone="muted" onPress={() => askToRemove(tender)} />
      </View>
    );
  });
}

const TOTAL_NAMES = { cart: 'Total', order: 'Total', dues: 'Dues', deposit: 'Order so far' };

/** The total, and what has been paid towards it. */
export function TakenCard(flow: PaymentFlow) {
  const { payable, total, taken, closed } = flow.checkout;
  return (
    <BillCard>
      {!closed && (
        <View style={taken.length > 0 && styles.besideRemove}>
          <BillRow label={TOTAL_NAMES[payable.kind]} amount={total} />
        </View>
      )}
      <TenderRows {...flow} />
    </BillCard>
  );
}

/** A tablet has room for what is being paid for. */
export function BillLines({ checkout: { bill } }: PaymentFlow) {
  const { locale } = useShop();
  return bill?.lines.length ? (
    <Card>
      {bill.lines.map(line => (
        <BillRow
          key={line.id}
          label={`${lineQuantity(line, locale)} × ${line.name}`}
          amount={line.lineTotal}
          tone="ink"
        />
      ))}
      <Divider />
      <BillSums bill={bill} />
    </Card>
  ) : null;
}
