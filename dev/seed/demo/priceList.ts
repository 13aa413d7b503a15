import type { ItemType } from '@baytill/domain';
import type { CATEGORY_COLOURS } from '../../../src/constants/palette';

// Prices are in whole currency units.

export const MODIFIER_GROUPS = {
  Fitting: { required: false, multi: false, options: { Fitted: 2 } },
  'Vehicle size': { required: true, multi: false, options: { Car: 0, SUV: 4, Van: 8 } },
  'Tyre extras': { required: false, multi: true, options: { 'New valve': 3.5, 'Old tyre disposal': 2.5, Nitrogen: 4 } },
};

interface Listing {
  price: number | null;
  sku?: string;
  unit?: string;
  /** The level that a delivery brings it back to. */
  shelf?: number;
  group?: keyof typeof MODIFIER_GROUPS;
}

interface Aisle {
  colour: keyof typeof CATEGORY_COLOURS;
  type: ItemType;
  /** Whether people walk in for these. */
  overCounter?: boolean;
  items: Record<string, Listing>;
}

export const AISLES: Record<string, Aisle> = {
  'Oils and fluids': {
    colour: 'Orange',
    type: 'part',
    overCounter: true,
    items: {
      'Engine oil 5W-30': { price: 12, sku: 'OIL-530', unit: 'L', shelf: 80 },
      'Engine oil 10W-40': { price: 9.5, sku: 'OIL-1040', unit: 'L', shelf: 40 },
      'Coolant, 5 L': { price: 21.5, sku: 'FLU-COOL', shelf: 12 },
      'Screenwash, 5 L': { price: 6, sku: 'FLU-WASH', shelf: 24 },
      'Brake fluid DOT 4': { price: 9.8, sku: 'FLU-DOT4', shelf: 14 },
      'Diesel exhaust fluid, 10 L': { price: 18.5, sku: 'FLU-DEF', shelf: 12 },
    },
  },
  Filters: {
    colour: 'Blue',
    type: 'part',
    overCounter: true,
    items: {
      'Oil filter': { price: 11.2, sku: 'FIL-OIL', shelf: 30 },
      'Air filter': { price: 19.5, sku: 'FIL-AIR', shelf: 16 },
      'Cabin filter': { price: 17, sku: 'FIL-CAB', shelf: 16 },
      'Fuel filter': { price: 26, sku: 'FIL-FUEL', shelf: 10 },
    },
  },
  Accessories: {
    colour: 'Indigo',
    type: 'accessory',
    overCounter: true,
    items: {
      'Wiper blade 18"': { price: 9, sku: 'WIP-18', shelf: 20, group: 'Fitting' },
      'Wiper blade 22"': { price: 10, sku: 'WIP-22', shelf: 20, group: 'Fitting' },
      'Headlamp bulb H7': { price: 8.5, sku: 'BLB-H7', shelf: 36, group: 'Fitting' },
      'Air freshener': { price: 2.5, sku: 'ACC-AIR', shelf: 48 },
      'Jump leads': { price: 24, sku: 'ACC-JUMP', shelf: 10 },
      'Rubber floor mats': { price: 32, sku: 'ACC-MATS', shelf: 10 },
    },
  },
  'Quick services': {
    colour: 'Green',
    type: 'service',
    overCounter: true,
    items: {
      'Puncture repair': { price: 25 },
      'Wheel balance': { price: 14 },
      'Air-con regas': { price: 69 },
      'Battery test': { price: 5 },
      'Wash and vacuum': { price: 18, group: 'Vehicle size' },
    },
  },
  'Brakes and steering': {
    colour: 'Red',
    type: 'part',
    items: {
      'Front brake pad set': { price: 64.5, sku: 'BRK-PF', shelf: 10 },
      'Rear brake pad set': { price: 52, sku: 'BRK-PR', shelf: 8 },
      'Front brake disc': { price: 58, sku: 'BRK-DF', shelf: 12 },
      'Anti-roll bar link': { price: 27.5, sku: 'SUS-LINK', shelf: 12 },
      'Wheel bearing kit': { price: 74, sku: 'SUS-BEAR', shelf: 6 },
    },
  },
  'Engine and electrics': {
    colour: 'Purple',
    type: 'part',
    items: {
      'Battery 70 Ah': { price: 139, sku: 'BAT-70', shelf: 8 },
      'Spark plug': { price: 11.5, sku: 'ENG-PLUG', shelf: 32 },
      'Timing belt and water pump kit': { price: 189, sku: 'ENG-BELT' },
      'Clutch kit': { price: 265, sku: 'ENG-CLUTCH' },
      'Special-order part': { price: null },
    },
  },
  Tyres: {
    colour: 'Teal',
    type: 'part',
    items: {
      'Tyre 205/55 R16': { price: 89, sku: 'TYR-2055516', shelf: 16, group: 'Tyre extras' },
      'Tyre 225/45 R17': { price: 108, sku: 'TYR-2254517', shelf: 12, group: 'Tyre extras' },
      'Van tyre 215/65 R16C': { price: 119, sku: 'TYR-2156516C', shelf: 8, group: 'Tyre extras' },
    },
  },
  Labour: {
    colour: 'Grey',
    type: 'labour',
    items: {
      'Workshop labour': { price: 80, unit: 'h' },
      Diagnosis: { price: 95, unit: 'h' },
      'Wheel alignment': { price: 59 },
    },
  },
};

export interface Work {
  complaint: string;
  /** Quantities, by item name. */
  lines: Record<string, number>;
  isPackage?: boolean;
  warrantyMonths?: number;
}

export const WORK = {
  'Oil service': {
    complaint: 'Oil service due',
    lines: { 'Workshop labour': 0.5, 'Engine oil 5W-30': 4.5, 'Oil filter': 1 },
    isPackage: true,
  },
  'Full service': {
    complaint: 'Annual service and check-over',
    lines: { 'Workshop labour': 2, 'Engine oil 5W-30': 5, 'Oil filter': 1, 'Air filter': 1, 'Spark plug': 4 },
    isPackage: true,
  },
  'Front brakes': {
    complaint: 'Brakes squeal and judder',
    lines: { 'Workshop labour': 1.5, 'Front brake pad set': 1, 'Front brake disc': 2 },
    isPackage: true,
    warrantyMonths: 12,
  },
  'Two tyres and alignment': {
    complaint: 'Front tyres worn, pulls to the left',
    lines: { 'Wheel alignment': 1, 'Tyre 205/55 R16': 2, 'Wheel balance': 2 },
    isPackage: true,
  },
  Battery: {
    complaint: 'Slow to start on cold mornings',
    lines: { Diagnosis: 0.5, 'Battery 70 Ah': 1 },
    warrantyMonths: 24,
  },
  Knock: { complaint: 'Knocking from front left over bumps', lines: { 'Workshop labour': 1, 'Anti-roll bar link': 2 } },
  Bearing: {
    complaint: 'Droning noise at speed',
    lines: { 'Workshop labour': 1.5, 'Wheel bearing kit': 1 },
    warrantyMonths: 12,
  },
  'Air-con': { complaint: 'Air-con blows warm', lines: { 'Air-con regas': 1, 'Cabin filter': 1 } },
  Clutch: { complaint: 'Clutch slips uphill', lines: { 'Workshop labour': 5, 'Clutch kit': 1 }, warrantyMonths: 12 },
} satisfies Record<string, Work>;
