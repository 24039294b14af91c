import { decodeXml } from './xml-text';

test('text keeps what follows a NUL', () => {
  expect(decodeXml('Sand_x0000_ 25&#0; kg')).toBe('Sand 25 kg');
});
