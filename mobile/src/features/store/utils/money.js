const formats = new Map();

/** Minor units as a price. The currency says how many of them make a whole one. */
export function priceLabel(minor, currency) {
  if (!formats.has(currency)) formats.set(currency, new Intl.NumberFormat('en-US', { style: 'currency', currency }));
  const format = formats.get(currency);
  return format.format(minor / 10 ** format.resolvedOptions().maximumFractionDigits);
}

export const totalLabel = ({ totalMinor, currency }) => priceLabel(totalMinor, currency);
