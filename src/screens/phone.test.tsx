// What a phone does differently from a browser.
import { device, screen, see, tap } from '@test/app';
import { openEstimate } from '@test/on-site';
import { Dimensions, StyleSheet } from 'react-native';

const TILING = { description: 'Tiling', unit: 'Square metre', quantity: '1', price: '10' };

test('a phone that names no real region or currency can price a job', async () => {
  Object.assign(device, { region: 'GLOBAL', currency: 'XXX' });
  await openEstimate(TILING);
  await see('€10.00');
});

test("a sheet's height is limited by the window, and not by a share of its own", async () => {
  await openEstimate(TILING);
  await tap('More actions');
  const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
  expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
});

test("the phone's text size does not change the PDF", async () => {
  await openEstimate(TILING);
  await tap('Share');
  await tap(/^PDF/);
  await device.takeSharedFile();
  expect(device.printed).toMatchObject([{ textZoom: 100 }]);
});
