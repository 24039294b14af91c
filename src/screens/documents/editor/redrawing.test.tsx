import { field, launchApp, restart, see, seeNo, tap, type } from '@test/app';
import sqlite from '@test/device/sqlite';
import { fireEvent } from '@testing-library/react-native';
import { Text, TextInput, View } from 'react-native';

import * as frame from '@/ui/layout/top-bar';

import * as row from './rows/use-line-row';

const LINES = ['Tiling', 'Skirting', 'Painting', 'Plastering'];

async function openEstimate() {
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Client A');
  await tap('Start estimate');
  for (const description of LINES) {
    await type('Description', description);
    await type('Unit price', '10');
    await tap(description === LINES.at(-1) ? 'Done' : 'Add another');
  }
  await see('$40.00');
}

/** Every row calls this hook once each time that it is drawn. */
function watchRows() {
  const { mock } = jest.spyOn(row, 'useLineRow');
  return () => [...new Set(mock.calls.map(([{ line }]) => line.description))];
}

/** What the work costs: how often the phone's own views are drawn, and what SQLite is asked. */
async function costOf(work) {
  const idle = () => seeNo('A text that is never shown');
  await idle();
  const renders = [View, Text, TextInput].map(({ prototype }) => jest.spyOn(prototype, 'render'));
  const frames = jest.spyOn(frame, 'TopBar');
  const runs = jest.spyOn(sqlite.NativeStatement.prototype, 'runAsync');
  await work();
  await idle();
  return {
    renders: renders.reduce((sum, { mock }) => sum + mock.calls.length, 0),
    titles: frames.mock.calls.map(([{ title }]) => title),
    statements: runs.mock.contexts.map(({ prepared }) => gistOf(prepared.sourceSQL)),
  };
}

/** "update lines", or "select documents". */
function gistOf(sql) {
  const [verb] = sql.trim().toLowerCase().split(' ');
  return `${verb} ${[...sql.matchAll(/(?:^update|from) "?(\w+)/gi)].at(-1)[1]}`;
}

afterEach(() => jest.restoreAllMocks());

test('typing a quantity redraws its own row and no other', async () => {
  await openEstimate();
  const redrawn = watchRows();
  await type('Quantity of Skirting', '3');
  await see('$60.00');
  expect(redrawn()).toEqual(['Skirting']);
});

test('typing a discount redraws no row', async () => {
  await openEstimate();
  await tap(/^Discount and tax/);
  const redrawn = watchRows();
  await type('Discount', '10');
  await see('$36.00');
  expect(redrawn()).toEqual([]);
});

test('a keystroke is drawn once, and saved without reading the document again', async () => {
  await openEstimate();
  await type('Quantity of Skirting', '3', { stay: true });
  const quantity = await field('Quantity of Skirting');
  const { renders, titles, statements } = await costOf(() => fireEvent.changeText(quantity, '35'));
  await see('$380.00');
  expect(statements).toEqual([
    'update documents',
    'update projects',
    'update lines',
    // The gate's own: whether an unsent order has to follow, and which rows the commit changed.
    'select changed_rows',
    'select changed_rows',
  ]);
  expect(titles).toHaveLength(1);
  expect(renders).toBeLessThan(55);
});

test('an estimate opens from one statement, with no screen before it and each row drawn once', async () => {
  await openEstimate();
  await restart();
  await tap(/^Client A/);
  await see(/^E-\d{4}-0001/);
  const rows = jest.spyOn(row, 'useLineRow');
  const { renders, titles, statements } = await costOf(() => tap(/^E-\d{4}-0001/));
  await see('Plastering');
  // The others are for banners and the menu, and no line waits for them.
  expect(statements[0]).toBe('select documents');
  expect(statements.length).toBeLessThan(5);
  expect(titles).not.toContain('');
  expect(rows).toHaveBeenCalledTimes(LINES.length);
  expect(renders).toBeLessThan(140);
});

test('the picker opens again in one pass, and a line without a recipe needs one read', async () => {
  await launchApp();
  await tap('Try with sample data');
  await tap('Sample bathroom refit');
  await tap(/^SAMPLE · /);
  await tap('Add line');
  await see('All categories');
  await tap('Close');

  const opening = await costOf(() => tap('Add line'));
  expect(opening.titles).toHaveLength(1);
  // The items that were used lately, and the others.
  expect(opening.statements).toEqual(['select selected', 'select selected']);

  await type('Search items', 'final clean');
  await tap(/^Final clean/);
  jest.restoreAllMocks();
  const { statements } = await costOf(() => tap('Add 1 line'));
  expect(statements.findIndex((gist) => !gist.startsWith('select'))).toBe(1);
});
