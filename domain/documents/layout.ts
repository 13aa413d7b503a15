import { known } from '../phrases';
import type { Customer, DocumentRequest, Shop, Vehicle } from '../records';
import { distance, type SlipPart } from '../slips/slip';
import { vehicleTitle } from '../vehicles';

export const DOCUMENT_NAMES: Record<DocumentRequest['document'], string> = {
  estimate: 'Estimate',
  invoice: 'Invoice',
  history: 'Vehicle history',
  statement: 'Statement',
};

/** A party or a vehicle, as the head of a document shows it. */
interface Panel {
  label: string;
  name: string;
  isPlate?: boolean;
  lines: string[];
}

export interface DocumentTable {
  kind: 'table';
  title?: string;
  heads: string[];
  /** The column that wraps, with each row's notes beneath. Those after it hold figures. */
  wide: number;
  rows: { cells: string[]; notes?: string[]; strong?: boolean }[];
}

export type Section = DocumentTable | { kind: 'sums' | 'words'; blocks: SlipPart };

/** A full-page document in words and figures, ready to be drawn. */
export interface BusinessDocument {
  title: string;
  /** Its number, or what else tells it from others of its kind. */
  reference: string;
  seller: Panel;
  panels: Panel[];
  facts: SlipPart;
  /** The figure to find at a glance. */
  headline: { label: string; value: string };
  sections: Section[];
}

export const partyPanel = (
  label: string,
  party: Pick<Customer, 'name' | 'address' | 'phone' | 'email' | 'taxNumber'>,
): Panel => ({
  label,
  name: party.name,
  lines: known(party.address, party.phone, party.email, party.taxNumber && `Tax no. ${party.taxNumber}`),
});

export function letterhead(shop: Shop, document: DocumentRequest['document'], reference: string) {
  const seller = partyPanel('From', shop);
  return {
    title: DOCUMENT_NAMES[document],
    reference,
    seller: { ...seller, lines: known(...seller.lines, shop.receiptHeader) },
  };
}

export const vehiclePanel = (
  shop: Shop,
  vehicle: Partial<Vehicle> & { plate: string },
  odometer?: number | null,
): Panel => ({
  label: 'Vehicle',
  name: vehicle.plate.toUpperCase(),
  isPlate: true,
  lines: known(
    (vehicle.make || vehicle.model) && vehicleTitle(vehicle),
    vehicle.vin && `VIN ${vehicle.vin}`,
    distance(odometer, shop) && `Odometer ${distance(odometer, shop)}`,
  ),
});

/** "Invoice K7Q-12.pdf", in characters and at a length that any file system takes. */
export function pdfName({ title, reference }: Pick<BusinessDocument, 'title' | 'reference'>): string {
  const words = `${title} ${reference}`.normalize().replace(/[^\p{L}\p{N}-]+/gu, ' ');
  return `${[...words].slice(0, 60).join('').trim()}.pdf`;
}
