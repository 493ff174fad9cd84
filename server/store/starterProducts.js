// A sample catalogue. scripts/productPictures.js draws a picture for each product and colour.
const CLOTHING_SIZES = ['S', 'M', 'L', 'XL'];
const onePrice = (priceMinor, sizes = [null]) => sizes.map((size) => ({ size, priceMinor }));

const PRODUCTS = [
  {
    id: 'bottle',
    name: 'Steel bottle',
    description: 'Double-walled steel that keeps 750 ml cold all day, with a leakproof lid and a carry loop.',
    colours: ['Lagoon', 'Coral', 'Chalk'],
    options: onePrice(2500),
    stock: 1000,
  },
  {
    id: 'tee',
    name: 'Training tee',
    description: 'Light, quick-drying jersey with flat seams and room to reach overhead. A regular fit.',
    colours: ['Coral', 'Sky', 'Chalk'],
    options: onePrice(3200, CLOTHING_SIZES),
    stock: 120,
  },
  {
    id: 'mat',
    name: 'Yoga mat',
    description: 'Five millimetres of natural rubber that grips when damp and lies flat at once. 183 by 61 cm.',
    colours: ['Iris', 'Mint'],
    options: onePrice(5800),
    stock: 80,
  },
  {
    id: 'kettlebell',
    name: 'Kettlebell',
    description: 'Cast in one piece, with a matt coat, a flat base and a handle wide enough for both hands.',
    colours: ['Amber'],
    options: [...onePrice(3400, ['8 kg']), ...onePrice(4400, ['12 kg']), ...onePrice(5400, ['16 kg'])],
    stock: 40,
  },
  {
    id: 'shorts',
    name: 'Running shorts',
    description: 'Stretch-woven shorts with a soft liner, a drawcord and a zip pocket that holds a phone still.',
    colours: ['Sky', 'Mint'],
    options: onePrice(3600, CLOTHING_SIZES),
    stock: 90,
  },
  {
    id: 'cushion',
    name: 'Meditation cushion',
    description: 'Buckwheat hulls in a washable cotton cover. Take some filling out to find your height.',
    colours: ['Rose', 'Iris'],
    options: onePrice(4200),
    stock: 60,
  },
  {
    id: 'journal',
    name: 'Habit journal',
    description: 'Six undated months in a cloth cover that opens flat, with a page a day and a grid a month.',
    colours: ['Mint', 'Amber'],
    options: onePrice(1800),
    stock: 200,
  },
  {
    id: 'dumbbells',
    name: 'Dumbbell pair',
    description: 'Soft-coated weights that are kind to floors, with six-sided ends so that they stay put.',
    colours: ['Lagoon'],
    options: [...onePrice(2200, ['2 kg']), ...onePrice(3000, ['4 kg'])],
    stock: 50,
  },
];

const slug = (...parts) => parts.filter(Boolean).join('-').replaceAll(' ', '');
const numbered = (rows) => rows.map((row, index) => ({ ...row, position: (index + 1) * 10 }));

const imagesOf = ({ id, colours }) =>
  colours.map((colour) => ({ productId: id, colour, url: `/media/store/${slug(id, colour).toLowerCase()}.webp` }));

const variantsOf = ({ id, colours, options, stock }) =>
  colours.flatMap((colour) =>
    options.map((option) => ({
      sku: slug(id, colour, option.size).toUpperCase(),
      productId: id,
      colour,
      ...option,
      currency: 'USD',
      stock,
    })),
  );

export const starterImages = PRODUCTS.flatMap((product) => numbered(imagesOf(product)));

export const starterProducts = [
  { table: 'products', rows: numbered(PRODUCTS.map(({ id, name, description }) => ({ id, name, description }))) },
  { table: 'productImages', key: 'url', rows: starterImages },
  { table: 'productVariants', key: 'sku', rows: PRODUCTS.flatMap((product) => numbered(variantsOf(product))) },
];
