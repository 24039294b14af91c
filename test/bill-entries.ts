// Bills as the readers give them, for tests that need no file.

const entry = (kind, key, description, more) => ({
  kind,
  key,
  depth: 0,
  number: key,
  description,
  longText: '',
  ...more,
});

export const section = (key, description, more) => entry('section', key, description, more);
export const remark = (key, description, more) =>
  entry('remark', key, description, { number: '', ...more });

export const position = (key, description, more) =>
  entry('position', key, description, {
    parentText: '',
    code: '',
    unit: 'm2',
    quantity: 10_000,
    price: null,
    role: 'counted',
    isLumpSum: false,
    measurements: null,
    statedAmount: null,
    cell: null,
    ...more,
  });

export const percentage = (key, description, baseKeys, more) =>
  entry('percentage', key, description, { rate: null, baseKeys, statedAmount: null, ...more });

export const billOf = (entries, more) => ({
  format: 'gaeb-xml',
  title: 'Hall',
  client: 'Town council',
  currency: null,
  statedNet: null,
  entries,
  ...more,
});

/** Its net is 1,240.00 − 31.00 + 500.00 + 5 % of 1,209.00 = 1,769.45. */
export const SMALL_BILL = billOf([
  section('1', 'Earthwork'),
  position('1.1', 'in rock', {
    depth: 1,
    parentText: 'Excavate trenches',
    unit: 'm3',
    quantity: 40_000,
    price: 310_000,
  }),
  position('1.2', 'Less the old trench', {
    depth: 1,
    unit: 'm3',
    quantity: -1_000,
    price: 310_000,
  }),
  position('1.3', 'Pumping', { depth: 1, unit: 'hour', price: 450_000, role: 'optional' }),
  position('1.4', 'By hand', { depth: 1, unit: 'm3', price: 900_000, role: 'alternative' }),
  section('2', 'Site'),
  position('2.1', 'Set up the site', {
    depth: 1,
    unit: 'job',
    quantity: null,
    isLumpSum: true,
    price: 5_000_000,
  }),
  position('2.2', 'Fence', { depth: 1, unit: 'ml', quantity: null, price: 120_000 }),
  percentage('2.3', 'Winter work', ['1.1', '1.2', '1.3'], { depth: 1, rate: 5_000 }),
]);
