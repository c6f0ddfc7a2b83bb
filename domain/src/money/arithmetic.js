import { getCurrencyExponent } from './currencies.js';

/** Makes weights such as 1.5 exact integers. */
const WEIGHT_SCALE = 1000;

/** Splits by largest remainder, so the shares sum to the amount. Ties favour earlier weights. */
export function splitAmount(amountMinorUnits, weights) {
  if (amountMinorUnits < 0)
    return splitAmount(-amountMinorUnits, weights).map((share) => 0 - share);
  const scaledWeights = weights.map((weight) => BigInt(Math.round(weight * WEIGHT_SCALE)));
  const totalWeight = scaledWeights.reduce((sum, weight) => sum + weight, 0n);
  if (totalWeight <= 0n || weights.some((weight) => weight < 0)) {
    throw new RangeError(`weights must be >= 0 with a positive sum, got [${weights}]`);
  }
  const products = scaledWeights.map((weight) => weight * BigInt(amountMinorUnits));
  const shares = products.map((product) => Number(product / totalWeight));
  const leftoverCount = amountMinorUnits - shares.reduce((sum, share) => sum + share, 0);
  products
    .map((product, index) => ({ index, remainder: product % totalWeight }))
    .sort(
      (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
    )
    .slice(0, leftoverCount)
    .forEach(({ index }) => (shares[index] += 1));
  return shares;
}

/** `rate` is decimal text: units of the target currency per unit of the source. Rounds half up. */
export function convertAmount(amountMinorUnits, rate, sourceCurrencyCode, targetCurrencyCode) {
  const [integerDigits, fractionDigits = ''] = rate.split('.');
  const getPowerOfTen = (exponent) => BigInt(`1${'0'.repeat(exponent)}`);
  const numerator =
    BigInt(amountMinorUnits) *
    BigInt(integerDigits + fractionDigits) *
    getPowerOfTen(getCurrencyExponent(targetCurrencyCode));
  const denominator = getPowerOfTen(
    fractionDigits.length + getCurrencyExponent(sourceCurrencyCode),
  );
  return Number((2n * numerator + denominator) / (2n * denominator));
}
