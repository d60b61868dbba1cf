// Seeded pseudorandom numbers, so that the demo data is the same on every run.
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const SEED = 5015;

/** Returns `getRandomNumber(minimum, maximum, decimalCount)`. Both limits are inclusive. */
export function createRandomSource() {
  const generator = xoroshiro128plus(SEED);
  return (minimum, maximum, decimalCount = 0) => {
    const scale = 10 ** decimalCount;
    return uniformInt(generator, Math.round(minimum * scale), Math.round(maximum * scale)) / scale;
  };
}
