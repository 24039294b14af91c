import type { Signature } from './document';

export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];

/** A tap or a slip of the thumb is not a signature. */
const LEAST_INK = 30;
const MARGIN = 6;
/** Small initials keep their size on the page, instead of being blown up to fill it. */
const LEAST_BOX = { width: 240, height: 100 };

/** Only absolute M and L, which every format can draw. A lone point is a dot. */
export function pathOf(strokes: readonly Stroke[], [left, top]: Point = [0, 0]): string {
  const at = ([x, y]: Point) => `${Math.round(x - left)} ${Math.round(y - top)}`;
  return strokes.map((points) => `M${[...points, ...points.slice(-1)].map(at).join('L')}`).join('');
}

/** The strokes, cropped to their box. Null when too little was drawn. */
export function drawingOf(strokes: readonly Stroke[]): Omit<Signature, 'name' | 'signedAt'> | null {
  const ink = strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
  if (ink < LEAST_INK) return null;
  const [left, right] = extent(strokes.flat().map(([x]) => x));
  const [top, bottom] = extent(strokes.flat().map(([, y]) => y));
  return {
    path: pathOf(strokes, [left, top]),
    width: Math.max(LEAST_BOX.width, Math.ceil(right - left)),
    height: Math.max(LEAST_BOX.height, Math.ceil(bottom - top)),
  };
}

function lengthOf(stroke: Stroke): number {
  return stroke.reduce((sum, [x, y], index) => {
    const [fromX, fromY] = stroke[index - 1] ?? [x, y];
    return sum + Math.hypot(x - fromX, y - fromY);
  }, 0);
}

function extent(values: readonly number[]): [number, number] {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return [least - MARGIN, most + MARGIN];
}
