const MODULUS = 2 ** 31 - 1;

/** Random choices that come out the same for the same seed (Park and Miller's generator). */
export class Dice {
  constructor(protected state: number) {}

  /** From 0 up to 1. */
  next(): number {
    this.state = (this.state * 48_271) % MODULUS;
    return this.state / MODULUS;
  }

  chance = (probability: number) => this.next() < probability;

  between = (least: number, most: number) => least + Math.floor(this.next() * (most - least + 1));

  pick = <T>(choices: ArrayLike<T>) => choices[this.between(0, choices.length - 1)]!;

  /** Text of the same shape: a letter for each letter and a digit for each digit. */
  like = (sample: string) =>
    sample.replace(/[A-Z]|(\d)/g, (_, digit) => this.pick(digit ? '0123456789' : 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'));
}
