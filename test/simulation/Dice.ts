import { newId } from '../../src/devices/newId';

/** All the chance in one history. The same seed gives the same history. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1);
  }

  /** From 0 up to 1, by SplitMix32. */
  next(): number {
    /* eslint-disable no-bitwise */
    this.state = (this.state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
    /* eslint-enable no-bitwise */
  }

  between = (least: number, most: number) => least + Math.floor(this.next() * (most - least + 1));
  chance = (odds: number) => this.next() < odds;
  pick = <T>(choices: readonly T[]): T => choices[this.between(0, choices.length - 1)];
  randomBytes = (count: number) => new Uint8Array(count).map(() => this.next() * 256);
  id = () => newId(this);

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let left = this.next() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)[1];
  }
}
