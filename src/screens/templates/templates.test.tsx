import { launchApp, restart, see, seeNo, seeValue, tap, type } from '@test/app';
import { app } from '@test/on-site';

async function startFrom(origin, client) {
  await tap('New estimate');
  await type('Client name', client);
  await tap(/^Start from: /);
  await tap(origin);
  await tap('Start estimate');
}

async function typeHouse() {
  await type('Room name', 'House');
  await type('Length', '40');
  await type('Width', '30');
  await type('Height', '10');
}

test('a US roof comes in squares and feet, asks for its pitch, and its waste is changed and saved over the template', async () => {
  await launchApp();
  await tap('Try with sample data');
  await startFrom(/^New roof/, 'Client A');
  await typeHouse();
  await tap('Add 6 lines');
  await see('A room’s sizes are not complete.');
  await type('Roof pitch', '9');
  await see(/^1,400\sSF/);
  await see(/^140\sLF/);
  await tap('Add 6 lines');
  await tap(/^Measurements of Lay concrete roof tiles: 16.50?\sSQ/);
  await type('Waste', '15');
  await tap('Use this quantity');

  await app.editor.chooseFromMenu('Save as template');
  await type('Template name', 'new roof');
  await tap('Save');
  await see('Replace the template New roof?');
  await tap('Replace');
  await seeNo('Template name');

  await restart();
  await startFrom(/^new roof/, 'Client B');
  await typeHouse();
  await type('Roof pitch', '9');
  await see(/^17.25\sSQ · Roof \+ 15%$/);
});

test('without a pricelist a new line opens at once, and leads to earlier estimates', async () => {
  await launchApp();
  await app.home.startEstimate({ client: 'Client A', project: 'Porch' });
  await see('Add another');
  await app.editor.writeLine({ description: 'Hang door', quantity: '2', price: '85' });
  await see('$170.00');

  await restart();
  await app.home.startEstimate({ client: 'Client B', project: 'Shed' });
  await see('New line');
  await tap('Templates');
  await tap(/^Porch/);
  await tap('Add 1 line');
  await app.editor.seeFigure('Total', '$170.00');
});

test('a copy for another client is not sent until the first one’s name is written over', async () => {
  await launchApp();
  await app.home.startEstimate({ client: 'Bo Ek', project: 'Shed' });
  await see('New line');
  await restart();
  await app.home.startEstimate({ client: 'Ann Lee', project: 'Porch' });
  await app.editor.writeLine({ description: 'Move Mrs Lee’s piano', quantity: '2', price: '85' });
  await app.editor.chooseFromMenu('Copy to another project');
  await tap(/^Shed/);
  await tap('Add 1 line');
  await see(/^Write over \[…]/);

  await tap('Share');
  await tap(/^PDF/);
  await see('1 line is unfinished');
  await tap('Finish it');
  await seeValue('Description', 'Move Mrs […]’s piano');
  await type('Description', 'Move the piano');
  await tap('Done');
  await app.editor.seeFigure('Total', '$170.00');
  await seeNo(/^Write over/);
});
