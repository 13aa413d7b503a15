import { amountAsText, parseAmount, pressKey, RuleError, type TenderKind, typed } from '@baytill/domain';
import { useState } from 'react';
import { useShop } from '../../../redux/hooks';

interface Entry {
  tender: TenderKind;
  /** Empty means the whole amount due. */
  text: string;
  from: 'keypad' | 'keyboard' | 'chip';
  reference: string;
  error?: string;
}

const BLANK: Entry = { tender: 'cash', text: '', from: 'chip', reference: '' };

/** The payment that is being keyed in. */
export function useOffer(whenBlank: number) {
  const shop = useShop();
  const [entry, setEntry] = useState(BLANK);
  const change = (next: (now: Entry) => Partial<Entry>) =>
    setEntry(now => ({ ...now, error: undefined, ...next(now) }));
  const { tender, text } = entry;

  function read() {
    const { data: offered = whenBlank, error } = text ? typed.amount(shop).safeParse(text) : {};
    if (error) {
      throw new RuleError(error.issues[0]!.message, 'amount');
    }
    return { tender, offered, reference: typed.label.parse(entry.reference) };
  }

  return {
    ...entry,
    /** Zero while the text is not an amount. */
    amount: text ? (parseAmount(text, { locale: shop.locale, digits: shop.currencyDigits }) ?? 0) : whenBlank,
    read,
    // A round sum of cash makes no sense on a card.
    choose: (kind: TenderKind) =>
      change(now => ({ tender: kind, reference: '', text: now.from === 'chip' && whenBlank > 0 ? '' : now.text })),
    press: (key: string) =>
      change(now => ({ from: 'keypad', text: pressKey(now.from === 'keypad' ? now.text : '', key, shop) })),
    type: (value: string) => change(() => ({ from: 'keyboard', text: value })),
    pick: (amount: number) =>
      change(() => ({ from: 'chip', text: amount === whenBlank ? '' : amountAsText(amount, shop) })),
    setReference: (reference: string) => change(() => ({ reference })),
    refuse: (error?: string) => change(() => ({ error })),
    reset: () => setEntry(BLANK),
  };
}
