import type { Shop } from '../records';
import { formatOdometer } from '../vehicles';

/** `item` leads a line of the bill, `detail` stands under one, and `total` is the figure to find at a glance. */
export type RowLook = 'plain' | 'item' | 'detail' | 'strong' | 'total' | 'plate';

export type SlipBlock =
  | { kind: 'title' | 'heading' | 'centred' | 'label' | 'text'; text: string }
  | { kind: 'row'; label: string; value: string; look: RowLook }
  | { kind: 'rule' | 'gap' };

/** A document laid out once, for the screen, the printer and plain text. */
export type Slip = readonly SlipBlock[];

/** Blocks, of which any may be written `condition && block`. */
export type SlipPart = readonly (SlipBlock | false | '' | null | undefined)[];

type Text = string | null | undefined;

/** Nothing, where there is no text. */
export const words = (kind: 'title' | 'heading' | 'centred' | 'label' | 'text', text: Text): SlipBlock | null =>
  text ? { kind, text } : null;

export const row = (label: string, value: string, look: RowLook = 'plain'): SlipBlock => ({
  kind: 'row',
  label,
  value,
  look,
});

/** A row that is left out where its value is unknown. */
export const fact = (label: string, value: Text, look?: RowLook) => (value ? row(label, value, look) : null);

export const detail = (text: Text) => (text ? row(text, '', 'detail') : null);

export const plateRow = (plate: Text) => fact('Vehicle', plate?.toUpperCase(), 'plate');

/** A part under its label, or nothing where the part is empty. */
export const under = (label: string, part: SlipPart): SlipPart =>
  part.some(Boolean) ? [words('label', label), ...part] : [];

export const passage = (label: string, text: Text) => under(label, [words('text', text)]);

/** Joins the parts that have anything in them, with a rule between each two. */
export const slipOf = (...parts: SlipPart[]): Slip =>
  parts
    .map(part => part.filter((block): block is SlipBlock => Boolean(block)))
    .filter(part => part.length > 0)
    .flatMap((part, index): Slip => (index === 0 ? part : [{ kind: 'rule' }, ...part]));

export const shopHeader = (shop: Shop): SlipPart => [
  words('title', shop.name),
  words(
    'centred',
    [shop.address, shop.phone, shop.taxNumber && `Tax no. ${shop.taxNumber}`, shop.receiptHeader]
      .filter(Boolean)
      .join('\n'),
  ),
];

export const shopFooter = (shop: Shop): SlipPart => [words('centred', shop.receiptFooter)];

export const blankReceipt = (shop: Shop) =>
  slipOf(
    shopHeader(shop),
    [{ kind: 'gap' }, words('centred', 'The sale prints here'), { kind: 'gap' }],
    shopFooter(shop),
  );

export const distance = (value: number | null | undefined, shop: Shop) =>
  typeof value === 'number' ? formatOdometer(value, shop) : null;

export const asCopy = (slip: Slip): Slip => [{ kind: 'title', text: 'COPY' }, { kind: 'rule' }, ...slip];
