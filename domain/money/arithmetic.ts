import { RuleError } from '../RuleError';

export const sumOf = <T>(list: readonly T[], valueOf: (entry: T) => number) =>
  list.reduce((total, entry) => total + valueOf(entry), 0);

/** Refuses a figure that a JavaScript number would round. */
export function exact(value: number): number {
  if (!Number.isSafeInteger(value)) {
    throw new RuleError('That amount is too large.');
  }
  return value;
}

/** value x numerator / denominator, rounded half-up, for whole numbers that are not negative. */
export function share(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return exact(Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor)));
}

/** Quantities have three decimals, so sums of them are exact in thousandths. */
export const thousandths = (qty: number) => Math.round(qty * 1000);
export const addQty = (a: number, b: number) => (thousandths(a) + thousandths(b)) / 1000;

/** Splits `total` in proportion to `weights` by largest remainder, ties to the earlier. */
export function spread(total: number, weights: readonly number[]): number[] {
  if (total === 0) {
    return weights.map(() => 0);
  }
  const whole = BigInt(sumOf(weights, weight => weight));
  const parts = weights.map((weight, index) => {
    const scaled = BigInt(total) * BigInt(weight);
    return { index, amount: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const left = total - sumOf(parts, part => part.amount);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, left)) {
    part.amount += 1;
  }
  return parts.map(part => part.amount);
}
