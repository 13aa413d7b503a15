/** Every size that the app and the server refuse past. Each is well above real use. */
export const LIMITS = {
  nameLength: 200,
  textLength: 2000,
  linesPerBill: 200,
  modifiersPerLine: 50,
  tendersPerBill: 20,
  quantity: 9999,
  /** In minor units. */
  price: 99_999_999_999,
  /** In minor units: the dearest price at the largest quantity, fully taxed. */
  amount: 2_000_000_000_000_000,
  odometer: 9_999_999,
  /** Levels of arrays and objects in one record. */
  nesting: 8,
  recordBytes: 400_000,
  opsPerPush: 500,
  pushBytes: 4_000_000,
} as const;
