import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { WHOLESALER } from '@test/catalogues';

function run(file, ...options) {
  const script = [require.resolve('tsx/cli'), join(__dirname, 'pricelist.ts')];
  const path = resolve(__dirname, '../test/pricelists', file);
  return spawnSync(process.execPath, [...script, path, ...options], { encoding: 'utf8' });
}

test('prints the accepted and the rejected rows', () => {
  const { accepted, rejected } = JSON.parse(run('three-and-a-kg.xlsx').stdout);
  expect(accepted[0]).toEqual({
    row: 2,
    code: 'S1',
    description: 'Wall tiling',
    unit: 'm2',
    price: '40.00',
    category: null,
  });
  expect(rejected).toMatchObject([{ row: 5, reason: 'unknown unit', value: 'kg' }]);
});

test("takes the preview's choices as options", () => {
  const options = '--sheet 2 --keep-units --columns price=F,code=- --kind material'.split(' ');
  const { accepted } = JSON.parse(run('cover-sheet-and-feet.xlsx', ...options).stdout);
  expect(accepted[0]).toMatchObject({ code: null, unit: 'LF', price: '650.00' });
});

test('converts the tax and the currencies that it is told of', () => {
  const options = '--tax-included 25 --currency GBP --rate EUR=0.85,USD=0.8'.split(' ');
  const { accepted } = JSON.parse(run('three-currencies.csv', ...options).stdout);
  expect(accepted[1]).toMatchObject({ price: '76.80', listPrice: '120.00' });
});

test.each([
  [['sheet-per-price.xlsx'], 'Which sheet has your prices? (--sheet NAME or --sheet all)'],
  [['codes.csv', '--rate', 'EUR=0'], '--rate takes pairs such as EUR=0.85'],
  [['either-reading.csv'], 'Row 2 has 1.250, which could mean 1.25 or 1250.'],
  [['no-price-column.csv'], 'These headers are missing: price.'],
  [['codes.csv', '--columns', 'price=Z'], 'Column Z, given for price, is empty.'],
  [['nowhere.csv'], 'Cannot read'],
])('stops with a message for %j', (args, message) => {
  const { status, stdout, stderr } = run(...args);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain(message);
});

test('reads DATANORM files together, and only the groups that are asked for', () => {
  const folder = mkdtempSync(join(tmpdir(), 'datanorm-'));
  const paths = Object.keys(WHOLESALER).map((name) => join(folder, name));
  Object.values(WHOLESALER).forEach((bytes, at) => writeFileSync(paths[at], bytes));
  const { stdout } = run(...paths, '--groups', '02');
  rmSync(folder, { recursive: true });
  expect(JSON.parse(stdout).accepted).toMatchObject([
    { code: '1002', price: '6.00', listPrice: '10.00', category: 'Sanitär' },
    { code: '1003', price: '6.12' },
  ]);
});
