import { drawingOf } from './signature';

test('a signature is cropped to its strokes, and keeps its dots', () => {
  const strokes = [
    [
      [100, 50],
      [400.4, 80],
    ],
    [[120, 40]],
  ];
  expect(drawingOf(strokes)).toEqual({
    path: 'M6 16L306 46L306 46M26 6L26 6',
    width: 313,
    height: 100,
  });
});

test('taps alone are not a signature', () => {
  expect(drawingOf([])).toBeNull();
  expect(
    drawingOf([
      [
        [10, 10],
        [12, 11],
      ],
      [[200, 90]],
    ]),
  ).toBeNull();
});
