import { sumOf } from '../money';
import { MONEY_TENDERS, TENDER_NAMES } from '../records';
import type { ApartRow, FixedTallies, TenderRow } from './tallies';

/** One line of a working, on a screen or on paper. */
export interface Figure {
  label: string;
  amount: number;
  /** The result of the lines above it. */
  strong?: boolean;
}

const TENDER_ROWS: Record<TenderRow, string> = { ...TENDER_NAMES, deposit: 'Deposit', left_unpaid: 'Left unpaid' };

const APART_ROWS: Record<ApartRow, string> = {
  dues: 'Dues collected',
  deposits: 'Deposits taken',
  paidBack: 'Credit paid back',
  duplicates: 'Duplicates, put to account',
  walkInDuplicates: 'Duplicates, walk-in',
};

export const withoutZeros = (figures: Figure[]) => figures.filter(({ amount }) => amount !== 0);

/** The figures that a report and a shift's summary share. */
export interface Takings {
  /** Whether there was any sale or refund. */
  traded: boolean;
  saleCount: number;
  refundCount: number;
  duplicateCount: number;
  /** Before discounts, as priced. */
  gross: number;
  discounts: number;
  /** The tax that gross holds, where prices include it. */
  taxInPrices: number;
  /** With their tax. */
  refunds: number;
  refundTax: number;
  /** After discounts and refunds, without tax. */
  net: number;
  tax: number;
  total: number;
  byTender: Figure[];
  /** Dues, deposits, duplicates and adjustments, which are not sales. */
  apart: Figure[];
}

export function takingsOf(tallies: FixedTallies): Takings {
  const { sales, refunds, sold: { net = 0, tax = 0 } = {}, doubled, tenders, adjustments } = tallies;
  return {
    traded: Boolean(sales?.count || refunds?.count),
    saleCount: sales?.count ?? 0,
    refundCount: refunds?.count ?? 0,
    duplicateCount: doubled?.count ?? 0,
    gross: sales?.gross ?? 0,
    discounts: sales?.discounts ?? 0,
    taxInPrices: sales?.taxInPrices ?? 0,
    refunds: refunds?.total ?? 0,
    refundTax: refunds?.tax ?? 0,
    net,
    tax,
    total: net + tax,
    byTender: withoutZeros(
      Object.entries(TENDER_ROWS).map(([row, label]) => ({ label, amount: tenders?.[row as TenderRow] ?? 0 })),
    ),
    apart: withoutZeros([
      ...Object.entries(APART_ROWS).flatMap(([row, label]) =>
        MONEY_TENDERS.map(tender => ({
          label: `${label} (${TENDER_NAMES[tender].toLowerCase()})`,
          amount: tallies[row as ApartRow]?.[tender] ?? 0,
        })),
      ),
      { label: 'Added to dues', amount: adjustments?.added ?? 0 },
      { label: 'Taken off dues', amount: adjustments?.writtenOff ?? 0 },
    ]),
  };
}

/** From gross to total. */
export const salesWorking = (takings: Takings): Figure[] => [
  { label: 'Gross', amount: takings.gross },
  { label: 'Discounts', amount: -takings.discounts },
  ...withoutZeros([{ label: 'Tax within prices', amount: -takings.taxInPrices }]),
  { label: takings.refundTax ? 'Refunds, without tax' : 'Refunds', amount: takings.refundTax - takings.refunds },
  { label: 'Net', amount: takings.net, strong: true },
  { label: 'Tax', amount: takings.tax },
  { label: 'Total', amount: takings.total, strong: true },
];

export const withTotal = (figures: Figure[], label: string): Figure[] => [
  ...figures,
  { label, amount: sumOf(figures, ({ amount }) => amount), strong: true },
];
