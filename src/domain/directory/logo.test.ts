import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { imageShape } from './logo';

const png = readFileSync('public/icon-192.png');
const jpeg = readFileSync('test/logo.jpg');

test('a PNG and a JPEG are known by their bytes', () => {
  expect(imageShape(png)).toEqual({ format: 'png', width: 192, height: 192 });
  expect(imageShape(jpeg)).toEqual({ format: 'jpeg', width: 48, height: 32 });
});

test('a picture that is cut short is no picture', () => {
  for (const whole of [png, jpeg]) {
    for (let length = 0; length < whole.length - 4; length++) {
      expect(imageShape(whole.subarray(0, length))).toBeNull();
    }
  }
});

test('nor are other bytes behind a picture’s first', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(png, jpeg),
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      (picture, rest) => {
        expect(imageShape(Uint8Array.of(...picture.subarray(0, 8), ...rest))).toBeNull();
      },
    ),
    { seed: 5 },
  );
});
