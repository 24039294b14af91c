import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { house } from '@test/trade-bills';

const folder = mkdtempSync(join(tmpdir(), 'bill-'));
const [source, list, out] = ['a.bc3', 'prices.json', 'out.bc3'].map((name) => join(folder, name));
afterAll(() => rmSync(folder, { recursive: true }));

function run(prices, target = out) {
  writeFileSync(source, house());
  writeFileSync(list, JSON.stringify(prices));
  const script = [require.resolve('tsx/cli'), join(__dirname, 'bill.ts')];
  const options = [source, '--prices', list, '--out', target];
  return spawnSync(process.execPath, [...script, ...options], { encoding: 'utf8' });
}

test('prints a bill as the app reads it, and writes the file that goes back', () => {
  const result = JSON.parse(run(['30', '100.00', 30]).stdout);
  expect(result).toMatchObject({
    net: '1004.68',
    statedNet: '1004.68',
    pricedNet: '645.20',
    returnedNet: '645.20',
  });
  expect(result.positions[0]).toMatchObject({ number: 'MURO', quantity: '14.4', price: '25.57' });
  expect(readFileSync(out, 'latin1')).toContain('~C|CASA##||Casa pequeña|645.2|');
});

test("stops with the app's message", () => {
  const { status, stdout, stderr } = run(['30', '100', '31']);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('the positions with the code MURO differ');
});

test("never writes over the client's file", () => {
  expect(run(['30', '100', '30'], source).stderr).toContain('--out would overwrite');
  expect(readFileSync(source).equals(house())).toBe(true);
});
