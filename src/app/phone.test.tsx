// What a phone does differently from a browser.
import { device, field, screen, see, tap } from '@test/app';
import { app, openEstimate } from '@test/on-site';
import { Dimensions, Platform, StyleSheet } from 'react-native';

const TILING = { description: 'Tiling', unit: 'Square metre', quantity: '1', price: '10' };

test('a phone that names no real region or currency can price a job', async () => {
  Object.assign(device, { region: 'GLOBAL', currency: 'XXX' });
  await openEstimate(TILING);
  await see('€10.00');
});

test("a sheet's height is limited by the window, and not by a share of its own", async () => {
  await openEstimate(TILING);
  await tap('More actions');
  const { maxHeight } = StyleSheet.flatten(screen.getByTestId('sheet').props.style);
  expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
});

test("the phone's text size does not change the PDF", async () => {
  await openEstimate(TILING);
  await tap('Share');
  await tap(/^PDF/);
  await device.takeSharedFile();
  expect(device.printed).toMatchObject([{ textZoom: 100 }]);
});

test('a quantity has a Next button for the keypad that lacks the key', async () => {
  await openEstimate(TILING);
  expect((await field('Quantity of Tiling')).props.inputAccessoryViewButtonLabel).toBe('Next');
});

test('a sum is typed on keys that have digits and signs', async () => {
  await openEstimate(TILING);
  await tap(/^Tiling/);
  await tap('Type a sum');
  const { keyboardType } = (await field('Quantity')).props;
  expect(keyboardType).toBe(Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad');
});

test('a swipe cannot leave the screen from a step within it', async () => {
  const swipes = () =>
    screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1).props.gestureEnabled;
  await openEstimate(TILING);
  await app.onSite.handOverUnset();
  await tap('Accept and sign');
  await field('Your name');
  expect(swipes()).toBe(false);
  await tap('Back');
  // Android's gesture is the back key, and never the stack's own.
  expect(swipes()).toBe(Platform.OS === 'ios');
});
