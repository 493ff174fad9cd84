import { fieldErrors } from '@wellness/core/schemas/fields';
import { cardNumberText, checkoutSchema, expiryText } from './cardText';
import { adjusted, chooseVariant, reviewCart } from './cartRules';
import { priceLabel } from './money';

const typed = (shape, keys) => [...keys].reduce((text, key) => shape(text + key), '');

test.each([
  [cardNumberText, ' 4242-4242 42424242', '4242 4242 4242 4242'],
  [cardNumberText, '378282246310005', '3782 822463 10005'],
  [expiryText, '0430', '04/30'],
  [expiryText, '430', '04/30'],
  [expiryText, '130', '01/30'],
  [expiryText, '1/28', '01/28'],
  [expiryText, '12 / 2030', '12/2030'],
])('%p shapes %p the same typed or pasted, and backspace clears it', (shape, keys, shown) => {
  expect([typed(shape, keys), shape(keys)]).toEqual([shown, shown]);
  expect([...shown].reduce((text) => shape(text.slice(0, -1)), shown)).toBe('');
});

test('the checkout form gives an order its address and card, and knows an expired card', () => {
  const shipping = { name: 'Sam', line1: '1 Lane', city: 'Leeds', postcode: 'LS1', country: 'UK' };
  const check = (expiry) =>
    checkoutSchema('2027-03-31').safeParse({ ...shipping, number: '4242 4242 4242 4242', cvc: '012', expiry });
  expect(check('03/27').data).toEqual({
    shipping,
    card: { number: '4242424242424242', expMonth: 3, expYear: 2027, cvc: '012' },
  });
  expect(fieldErrors(check('02/2027').error)).toEqual({ expiry: 'This card has expired.' });
  for (const partial of ['', '03', '03/2', '00/30']) expect(fieldErrors(check(partial).error).expiry).toMatch('MM/YY');
});

test('a price has as many decimals as its currency', () => {
  expect([priceLabel(123456, 'USD'), priceLabel(2500, 'JPY')]).toEqual(['$1,234.56', '¥2,500']);
});

const variants = [
  { sku: 'A', colour: 'Red', size: 'S', priceMinor: 2500, currency: 'USD', stock: 2 },
  { sku: 'B', colour: 'Red', size: 'M', priceMinor: 900, currency: 'EUR', stock: 0 },
  { sku: 'C', colour: 'Blue', size: 'M', priceMinor: 100, currency: 'EUR', stock: 50 },
];
const lines = (quantities) => Object.entries(quantities).map(([sku, qty]) => ({ sku, qty }));
const review = (quantities) => reviewCart(lines(quantities), [{ variants }]);

test('a cart has a quote only when it can be ordered', () => {
  expect(review({ A: 2 }).quote).toMatchObject({ totalMinor: 5000, currency: 'USD' });
  expect(review({ A: 1, C: 1 })).toMatchObject({ quote: null, problem: expect.stringMatching('USD and in EUR') });
  const { quote, items } = review({ A: 3, B: 1, GONE: 1 });
  expect([quote, ...items.map(({ problem }) => problem)]).toEqual([
    null,
    'Only 2 left',
    'Sold out',
    'No longer for sale',
  ]);
});

test('adjusting a cart adds, merges and drops lines', () => {
  expect(adjusted(lines({ A: 1, B: 2 }), lines({ A: 2, B: -5, C: 1, D: -1 }))).toEqual(lines({ A: 3, C: 1 }));
});

test('choosing a colour keeps the size where it exists', () => {
  expect(chooseVariant(variants, variants[2], 'colour', 'Red').sku).toBe('B');
  expect(chooseVariant(variants, variants[0], 'colour', 'Blue').sku).toBe('C');
});
