import { type BillLine, discountText } from '@baytill/domain';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppDispatch, useAppSelector, useShop } from '../../redux/hooks';
import { selectCartBill, selectPricedCart } from '../../redux/selectors/checkout';
import { clearCart } from '../../redux/thunks/cart';
import { layout } from '../../styles/layout';
import { Button, EmptyState, TotalsCard, useConfirm } from '..';
import { DiscountDialog, LineDialog } from '../lines';
import { CartHead } from './CartHead';
import { asPriced, CartLine } from './CartLine';
import { useCart } from './useCart';

function CartLinks() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const shop = useShop();
  const { setDiscount } = useCart();
  const { lines, discount, ticketId } = useAppSelector(state => state.cart);
  const [discounting, setDiscounting] = useState(false);

  async function clear() {
    const message = ticketId ? 'The ticket stays in Open Tickets as it was parked.' : 'Nothing in it will be kept.';
    return (await confirm({ title: 'Clear the cart?', message, yes: 'Clear' })) && dispatch(clearCart());
  }

  return lines.length > 0 || discount || ticketId ? (
    <View style={layout.spread}>
      <Button
        kind="link"
        icon="pricetag-outline"
        label={discount ? `Discount: ${discountText(discount, shop)}` : 'Discount'}
        onPress={() => setDiscounting(true)}
        style={layout.shrink}
      />
      <Button kind="link" label="Clear" aria-label="Clear the cart" onPress={clear} />
      {discounting && <DiscountDialog discount={discount} onSave={setDiscount} onClose={() => setDiscounting(false)} />}
    </View>
  ) : null;
}

/** The sale in progress: a screen's body on a phone, a pane on a tablet. */
export function CartView({ narrow, onFindItems }: { narrow: boolean; onFindItems?(): void }) {
  const cart = useCart();
  const shop = useShop();
  const { lines } = useAppSelector(selectCartBill);
  const bill = useAppSelector(selectPricedCart);
  const [editing, setEditing] = useState<BillLine>();
  const scroller = useRef<ScrollView>(null);
  const shownCount = useRef(lines.length);

  function showNewLine() {
    if (lines.length > shownCount.current) {
      scroller.current?.scrollToEnd();
    }
    shownCount.current = lines.length;
  }

  return (
    <View style={layout.fill}>
      <CartHead />
      <ScrollView ref={scroller} onContentSizeChange={showNewLine} keyboardShouldPersistTaps="handled">
        {lines.map((line, index) => (
          <CartLine
            key={line.id}
            line={line}
            {...asPriced(bill.lines[index]!, shop)}
            narrow={narrow}
            onEdit={setEditing}
          />
        ))}
        {lines.length === 0 && (
          <EmptyState
            icon="cart-outline"
            title="The cart is empty"
            message="Tap or scan an item to start a sale."
            action={onFindItems && { label: 'Find an item', onPress: onFindItems }}
          />
        )}
      </ScrollView>
      <CartLinks />
      <TotalsCard bill={bill} />
      {editing && (
        <LineDialog
          line={editing}
          onSave={cart.replace}
          onRemove={() => cart.remove(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </View>
  );
}
