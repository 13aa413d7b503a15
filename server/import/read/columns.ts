import { type ColumnMatch, foldText, type ImportField, type ImportKind } from '@baytill/domain';
import { cellText } from '../../sheets/cells';
import type { Table } from '../../sheets/readTable';

/** The headings that each field goes by, the surest first. One that ends in * is followed by a location's name. */
const HEADINGS: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  items: {
    name: 'name, item name, product name, part name, nombre, nom, nome, bezeichnung, item, product, part, title, artículo, producto, artikel, description, item description, part description, product description, descripción, désignation, descrizione, service',
    price:
      'price, sell price, selling price, sales price, retail price, unit price, sale price, price each, sell, retail, list price, rrp, precio, precio de venta, pvp, preis, prix, prezzo, preço, default price, precio por defecto, precio predeterminado',
    sku: 'sku, ref, part no, part number, part code, item code, product code, stock code, item no, item number, code, reference, referencia, código, artikelnummer, codice',
    barcode: 'barcode, gtin, ean, ean 13, upc, código de barras',
    category: 'reporting category, category, categories, categoría, catégorie, kategorie, group, department',
    cost: 'cost, cost price, unit cost, default unit cost, buy price, purchase price, purchase cost, coste, costo',
    stock:
      'in stock, stock, stock level, stock qty, qty, quantity, on hand, qty on hand, quantity on hand, qty in stock, current quantity*, en inventario, existencias, cantidad, bestand',
    lowStock:
      'low stock, min stock, minimum stock, reorder level, reorder point, stock alert count*, existencias bajas',
    tracksStock: 'track stock, track inventory, seguir el inventario',
    taxRate: 'tax rate, vat rate, gst rate, tax, vat, gst, iva, mwst, tva, taxable',
    taxName: 'tax name',
    type: 'item type, type',
    unit: 'unit, uom, unit of measure, unidad',
  },
  customers: {
    name: 'customer name, client name, full name, name, first name, forename, customer, client, owner, owner name, contact name, nombre del cliente, nombre, cliente, kunde, nom, nome',
    lastName: 'last name, surname, family name, apellidos, apellido',
    company: 'company, company name, business name, empresa',
    phone:
      'mobile, mobile no, mobile number, mobile phone, cell, cell phone, phone, phone no, phone number, telephone, tel, tel no, contact no, contact number, móvil, teléfono, telefon',
    email: 'e-mail, e-mail address, mail, correo, correo electrónico',
    dues: 'dues, opening dues, owes, owed, owing, amount owed, amount due, balance due, opening balance, outstanding, balance, saldo, deuda',
    plate:
      'plate, plate no, plate number, licence plate, license plate, number plate, reg, reg no, reg number, registration, registration no, registration number, vehicle reg, rego, vrm, matrícula, placa, kennzeichen, targa',
    make: 'make, vehicle make, manufacturer, brand, marca, marke',
    model: 'model, vehicle model, modelo, modell, modello',
    year: 'year, model year, vehicle year, año',
    vin: 'vin, vin number, chassis, chassis no, chassis number, bastidor',
    colour: 'colour, color',
    odometer: 'odometer, mileage, miles, km, kilometres, kilometers, kilometraje',
    serviceDay: 'next service date, next service, service due',
    serviceOdometer: 'next service odometer',
    address: 'address, street address, street address 1, address 1, address line 1, street, dirección',
    town: 'town, city, ciudad',
    postcode: 'postcode, postal code, zip, zip code, código postal',
    taxNumber: 'tax number, tax no, tax id, vat number, vat no, nif, cif',
    taxExempt: 'tax exempt',
    notes: 'notes, note, comments, memo, remarks, notas, nota',
    reference: 'customer id, customer no, customer number, account no, account number, square customer id',
  },
};

/** "Price [Main Street]" and "Price (€)" are both "price". */
const plain = (heading: string) =>
  foldText(
    heading
      .slice(0, 200)
      .replace(/[[(].*/s, '')
      .replace('#', 'no'),
  );

/** The columns that one of these headings names, the surest first. */
export function columnsHeaded(headings: string[], names: string): number[] {
  const plainHeadings = headings.map(plain);
  return names.split(',').flatMap(name => {
    const wanted = foldText(name);
    const fits = (heading: string) => (name.endsWith('*') ? heading.startsWith(wanted) : heading === wanted);
    return plainHeadings.flatMap((heading, at) => (fits(heading) ? at : []));
  });
}

const candidates = (kind: ImportKind, headings: string[]) =>
  Object.entries(HEADINGS[kind])
    .map(([field, names]) => ({ field, columns: columnsHeaded(headings, names) }))
    .filter(({ columns }) => columns.length > 0);

export const countHeadings = (kind: ImportKind) => (texts: string[]) => candidates(kind, texts).length;

export const phoneColumns = (headings: string[]) => columnsHeaded(headings, HEADINGS.customers.phone);

export const firstValue = ({ rows }: Table, column: number) =>
  cellText(rows.find(({ cells }) => cellText(cells[column]))?.cells[column]);

/** Each field takes its surest column that holds anything. A name or a price is never taken from a second best. */
export const matchColumns = (kind: ImportKind, table: Table): ColumnMatch =>
  Object.fromEntries(
    candidates(kind, table.headings).map(({ field, columns }) => [
      field,
      columns.find(column => field === 'name' || field === 'price' || firstValue(table, column)) ?? columns[0]!,
    ]),
  );
