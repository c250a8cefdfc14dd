import { createAmountSchema } from '@/utils/formSchemas';
import { describeBalance, formatAmountInput, formatMoney, parseAmount } from '@/utils/money';
import { formatPercent, parsePercent } from '@/utils/percent';

const dollar = { code: 'USD', symbol: '$', minorUnitDigits: 2 };
const manat = { code: 'AZN', symbol: '₼', minorUnitDigits: 2 };
const yen = { code: 'JPY', symbol: '¥', minorUnitDigits: 0 };
const dinar = { code: 'KWD', symbol: 'KWD', minorUnitDigits: 3 };

describe('parseAmount', () => {
  test.each([
    ['90', 9000],
    ['90,5', 9050],
    ['90.', 9000],
    ['.5', 50],
    ['64.10', 6410],
    ['1 200', 120_000],
    ['1\u202f200,50', 120_050],
    ["1'200.50", 120_050],
    ['1,200.50', 120_050],
    ['1.200,50', 120_050],
    ['1,200', 120_000],
    ['1.200', 120_000],
    ['12,500,000', 1_250_000_000],
    ['1,20,000', 12_000_000],
    [' $90 ', 9000],
  ])('reads %p as %p cents', (text, expected) => {
    expect(parseAmount(text, dollar)).toBe(expected);
  });

  test.each(['', '.', '-5', 'abc', '1e3', '1,2,3', '1 2', '0.500', '1,200.505', '1.200.50'])(
    'refuses %p',
    (text) => {
      expect(parseAmount(text, dollar)).toBeUndefined();
    },
  );

  test('reads three digits as the fraction of a three-decimal currency', () => {
    expect(parseAmount('1.200', dinar)).toBe(1200);
  });

  test('refuses a fraction of a currency without minor units', () => {
    expect(parseAmount('90.5', yen)).toBeUndefined();
  });

  test('refuses an amount that a number cannot hold exactly', () => {
    expect(parseAmount('99999999999999999', dollar)).toBeUndefined();
  });

  test.each([dollar, yen, dinar])(
    'reads back what formatAmountInput writes in $code',
    (currency) => {
      const amounts = [0, 5, 100, 1200, 9050, 1_234_567, 10 ** 12];
      const actual = amounts.map((amount) =>
        parseAmount(formatAmountInput(amount, currency), currency),
      );
      expect(actual).toEqual(amounts);
    },
  );
});

describe('formatMoney', () => {
  test.each([
    [9000, dollar, 'en-US', '$90'],
    [120_050, dollar, 'en-US', '$1,200.50'],
    [-9000, dollar, 'en-US', '−$90'],
    [999_999_999_999, dollar, 'en-US', '$9,999,999,999.99'],
    [120_050, manat, 'en-US', '₼1,200.50'],
    [120_050, manat, 'de-DE', '1.200,50\u00a0₼'],
    [1200, yen, 'en-US', '¥1,200'],
    [1205, dinar, 'en-US', 'KWD\u00a01.205'],
  ])('writes %p of %j in %s as %p', (amountMinor, currency, locale, expected) => {
    expect(formatMoney(amountMinor, currency, { locale })).toBe(expected);
  });

  test('keeps a zero fraction on request', () => {
    expect(formatMoney(9000, dollar, { keepZeroFraction: true, locale: 'en-US' })).toBe('$90.00');
  });
});

test.each([
  [100, 'owes'],
  [-100, 'credit'],
  [0, 'settled'],
])('a balance of %p is described as %p', (balanceMinor, expected) => {
  expect(describeBalance(balanceMinor, dollar).word).toBe(expected);
});

test('the amount schema refuses zero unless it is allowed', () => {
  expect(createAmountSchema(dollar).safeParse('0').error?.issues[0]?.message).toBe(
    'Enter an amount above zero',
  );
  expect(createAmountSchema(dollar, { allowZero: true }).parse('0')).toBe(0);
});

describe('percentages', () => {
  test.each([
    ['12,5', 1250],
    ['33.33%', 3333],
    ['100', 10_000],
    ['100.01', undefined],
    ['33.333', undefined],
  ])('%p is %p basis points', (text, expected) => {
    expect(parsePercent(text)).toBe(expected);
  });

  test('are written without trailing zeros', () => {
    expect([1000, 1250, 5].map(formatPercent)).toEqual(['10%', '12.5%', '0.05%']);
  });
});
