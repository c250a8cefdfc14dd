import { type Currency, describeBalance } from './money';

/** "Owes $90", "$40 credit" or "Nothing due". A positive `balanceMinor` is debt. */
export function formatBalance(balanceMinor: number, currency: Currency): string {
  const { amount, word } = describeBalance(balanceMinor, currency);
  return { owes: `Owes ${amount}`, credit: `${amount} credit`, settled: 'Nothing due' }[word];
}
