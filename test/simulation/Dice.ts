import { Dice as SeededDice } from '../../dev/seed/Dice';
import { newId } from '../../src/devices/newId';

/** All the chance in one history. The same seed gives the same history. */
export class Dice extends SeededDice {
  constructor(seed: number) {
    super(Math.imul(seed, 0x9e3779b1));
  }

  /** SplitMix32, so that seeds 1, 2, 3 start far apart. */
  override next(): number {
    /* eslint-disable no-bitwise */
    this.state = (this.state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
    /* eslint-enable no-bitwise */
  }

  randomBytes = (count: number) => new Uint8Array(count).map(() => this.next() * 256);
  id = () => newId(this);

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let left = this.next() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)[1];
  }
}
