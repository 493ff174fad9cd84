// `random` is Math.random in the app, and seeded in tests.
export const between = (random, min, max) => min + Math.floor(random() * (max - min + 1));

export const oneOf = (random, items) => items[between(random, 0, items.length - 1)];

export const shuffled = (random, items) =>
  items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
