import { decimalMark, formatKeyed, LIMITS } from '@baytill/domain';
import { TextInput, View } from 'react-native';
import { Button, Keypad, Txt } from '../../../components';
import { palette } from '../../../constants/palette';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import type { PaymentFlow } from '../hooks/usePayment';
import { styles } from '../styles';
import { QuickAmounts } from './QuickAmounts';
import { TenderButtons } from './TenderButtons';

/** Longer amounts do not fit beside the label at full size. */
const FITS_LARGE = 13;

const BoxLabel = ({ children }: { children: string }) => (
  <Txt size={14} tone="muted">
    {children}
  </Txt>
);

/** The keypad's amount is the placeholder, so that a hardware keyboard can type straight over it. */
function AmountBox({ offer }: PaymentFlow) {
  const shop = useShop();
  const money = useMoney();
  const label = offer.tender === 'cash' ? 'Cash received' : 'Amount';
  const shown = offer.from === 'keypad' && offer.text ? formatKeyed(offer.text, shop) : money(offer.amount);
  return (
    <>
      <View style={[layout.row, styles.box, styles.amountBox, Boolean(offer.error) && styles.invalid]}>
        <BoxLabel>{label}</BoxLabel>
        <TextInput
          aria-label={label}
          value={offer.from === 'keyboard' ? offer.text : ''}
          placeholder={shown}
          placeholderTextColor={palette.ink}
          onChangeText={offer.type}
          showSoftInputOnFocus={false}
          maxFontSizeMultiplier={1.3}
          style={[styles.input, styles.amount, shown.length > FITS_LARGE && styles.longAmount]}
        />
      </View>
      {offer.error ? (
        <Txt role="alert" size={14} tone="bad">
          {offer.error}
        </Txt>
      ) : null}
    </>
  );
}

function ReferenceBox({ offer }: PaymentFlow) {
  return (
    <View style={[layout.row, styles.box]}>
      <BoxLabel>Reference</BoxLabel>
      <TextInput
        aria-label="Reference"
        value={offer.reference}
        placeholder={offer.tender === 'card' ? 'From the card terminal' : 'From the bank'}
        placeholderTextColor={palette.muted}
        onChangeText={offer.setReference}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={LIMITS.nameLength}
        style={styles.input}
      />
    </View>
  );
}

function AccountBox({ checkout: { customer, payable }, setPickingCustomer }: PaymentFlow) {
  return (
    <View style={[layout.row, styles.box]}>
      <BoxLabel>Account</BoxLabel>
      <Txt weight="medium" align="right" numberOfLines={1} style={layout.fill}>
        {customer?.name}
      </Txt>
      {payable.kind === 'cart' && (
        <Button
          kind="link"
          label={customer ? 'Change' : 'Choose a customer'}
          onPress={() => setPickingCustomer(true)}
        />
      )}
    </View>
  );
}

/** How the next payment is made, and how much it is. */
export function OfferPane(flow: PaymentFlow) {
  const shop = useShop();
  const { tender, press } = flow.offer;
  const { kind } = flow.checkout.payable;
  return (
    <>
      <TenderButtons value={tender} onAccount={kind === 'cart' || kind === 'order'} onChange={flow.chooseTender} />
      <AmountBox {...flow} />
      {tender === 'cash' && <QuickAmounts {...flow} />}
      {(tender === 'card' || tender === 'transfer') && <ReferenceBox {...flow} />}
      {tender === 'on_account' && <AccountBox {...flow} />}
      <Keypad corner={shop.currencyDigits > 0 ? decimalMark(shop.locale) : '000'} onKey={press} />
    </>
  );
}
