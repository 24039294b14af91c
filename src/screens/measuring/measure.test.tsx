import { restart, see, seeLabelled, seeNo, seeValue, tap, type } from '@test/app';
import { app, openEstimate } from '@test/on-site';

const ROOFING = { description: 'Roofing', unit: 'Square metre', quantity: '1', price: '10' };

async function openMeasure() {
  await openEstimate(ROOFING);
  await tap(/^Roofing/);
  await tap('Measure');
}

async function typeArea(length, width) {
  await type('Length', length);
  await type('Width', width);
}

test('rows with a pitch and a deduction give the quantity, and open again from its chip', async () => {
  await openMeasure();
  await typeArea('10', '5');
  await tap('More for row 1');
  await tap('Roof pitch in degrees');
  await type('Roof pitch', '30');
  await tap('Deduct');
  await type('Name of row 2', 'Skylight');
  await typeArea('1,2', '0.5');
  await see('−0.60');
  await tap('Use this quantity');
  await tap('Done');
  await app.editor.seeFigure('Total', '$571.35');

  await restart();
  await tap(/^Job/);
  await tap(/^Job.*571\.35/);
  await tap(/^Measurements of Roofing: 57\.135/);
  await seeValue('Name of row 2', 'Skylight');
  await seeValue('Roof pitch', '30');
});

test('rows that are unfinished or add up to nothing are kept through a restart, and hold up sending', async () => {
  await openMeasure();
  await type('Length', '2');
  await tap('Use this quantity');
  await see('Fill this in');

  await type('Width', '3');
  await tap('Deduct');
  await typeArea('3', '2');
  await tap('Use this quantity');
  await see('The rows must add up to more than 0.');

  await restart();
  await tap(/^Job/);
  await tap(/^Job.*E-/);
  await see('The measurements are unfinished.');
  await app.editor.chooseFromMenu('Mark as sent');
  await tap('Finish it');
  await seeValue('Width', '3.00');
  await type('Width', '1');
  await tap('Use this quantity');
  await app.editor.seeFigure('Total', '$30.00');
  await seeNo('The measurements are unfinished.');
});

test('typing a quantity or choosing another kind of unit drops the rows, and Undo has them back', async () => {
  await openMeasure();
  await typeArea('2', '3');
  await tap('Use this quantity');
  await see(/^Measured\./);
  await type('Quantity', '7');
  await seeNo(/^Measured\./);
  await tap('Done');
  await tap('Undo');
  await seeLabelled(/^Measurements of Roofing: 6/);

  await tap(/^Roofing/);
  await tap(/^Unit: /);
  await tap(/^Cubic metre/);
  await tap('Done');
  await app.editor.seeQuantity('Roofing', '6');
});

test('a line in square feet is measured in feet and inches, from a room too', async () => {
  await openEstimate(ROOFING);
  await tap(/^Roofing/);
  await tap(/^Unit: /);
  await tap('Another unit…');
  await type('Unit', 'SF');
  await tap('Measure');
  await typeArea('10 6', '8’');
  await seeValue('Length', `10' 6"`);
  await see('84.00');

  await tap('From a room');
  await app.onSite.addRoom({ name: 'Den', sizes: ['12', `9' 3"`, '8'] });
  await see(`Den · 12' × 9' 3" × 8'`);
  await app.onSite.takeFromRoom('Floor');
  await app.editor.seeFigure('Total', '$1,950.00');
});

test("a project's rooms are checked, edited and deleted", async () => {
  await openEstimate(ROOFING);
  await restart();
  await tap(/^Job/);
  await app.editor.chooseFromMenu('Rooms');
  await tap('New room');
  await type('Room name', 'Hall');
  await type('Length', '4');
  await type('Width', '2');
  await tap('Metres');
  await tap(/^Keep the figures/);
  await tap('Done');
  await see('Enter a number');
  await type('Height', '2,5');
  await tap('Done');

  await see('4.00 × 2.00 × 2.50 m');
  await tap(/^Hall/);
  await type('Width', '3');
  await tap('Delete');
  await tap('Delete');
  await see('No rooms yet');
});

test('once one line is measured, the next is a tap from the editor', async () => {
  const area = { unit: 'Square metre', quantity: '1', price: '10' };
  await openEstimate({ ...area, description: 'Screed' }, { ...area, description: 'Paint' });
  await seeNo('Measure');
  await tap(/^Screed/);
  await tap('Measure');
  await type('Length', '3');
  await type('Width', '2');
  await tap('Use this quantity');
  await tap('Done');

  await tap('Measure: Paint');
  await type('Length', '4');
  await type('Width', '2');
  await tap('Use this quantity');
  await see('$140.00');
  await seeNo('Measure');
});
