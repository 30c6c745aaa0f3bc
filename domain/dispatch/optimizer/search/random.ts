import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {RandomGenerator} from 'pure-rand/types/RandomGenerator';

const BUFFER_LENGTH = 4096;
const BITS_PER_VALUE = 16;

/** Buffers 16-bit values, because a call of the generator per draw would dominate the time of a local move. */
export class Random {
  private readonly generator: RandomGenerator;
  private readonly values = new Uint16Array(BUFFER_LENGTH);
  private remainingCount = 0;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Returns a number in [0, 1). */
  nextFloat(): number {
    return this.nextValue() / (1 << BITS_PER_VALUE);
  }

  /** Returns an integer in [min, max]. `max - min` must be below 2^15. */
  nextInt(min: number, max: number): number {
    return min + ((this.nextValue() * (max - min + 1)) >> BITS_PER_VALUE);
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  shuffle(values: number[]): void {
    for (let index = values.length - 1; index > 0; index--) {
      const otherIndex = this.nextInt(0, index);
      const value = values[index];
      values[index] = values[otherIndex];
      values[otherIndex] = value;
    }
  }

  private nextValue(): number {
    if (this.remainingCount === 0) {
      this.fillBuffer();
    }
    return this.values[--this.remainingCount];
  }

  private fillBuffer(): void {
    for (let index = 0; index < BUFFER_LENGTH; index += 2) {
      const bits = this.generator.next();
      this.values[index] = bits;
      this.values[index + 1] = bits >>> BITS_PER_VALUE;
    }
    this.remainingCount = BUFFER_LENGTH;
  }
}
