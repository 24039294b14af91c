// What the builder should know about a template's lines before they are added.
import { isGoods } from '../documents/line';
import { geometryOf } from '../measuring/geometry';
import type { FittedLine } from './fit';

/** Each is a reason to look at the line before the estimate is sent. */
export function remarksOn({ line, saved, notice, hasOwnRate, wasMoved }: FittedLine) {
  const isTypedSize = isGoods(line) && !saved?.blankRow && geometryOf(line.unit).dimensions > 0;
  const remarks = [
    notice && !('from' in notice) && notice.kind,
    hasOwnRate && 'ownRate',
    wasMoved && 'movedPercent',
    saved?.wasReworded && 'reworded',
    saved?.hadOwnRows && 'ownRows',
    saved?.takes?.length === 0 && 'toMeasure',
    isTypedSize && 'typedSize',
  ] as const;
  return remarks.flatMap((remark) => remark || []);
}

/** The lines whose price has changed, and the others with a remark. A line of several rooms counts once. */
export function noteworthy(fitted: readonly FittedLine[]) {
  const once = [...new Map(fitted.map((each) => [each.saved, each])).values()];
  const hasChanged = ({ notice }: FittedLine) => !!notice && 'from' in notice;
  return {
    changed: once.filter(hasChanged),
    toCheck: once.filter((each) => !hasChanged(each) && remarksOn(each).length > 0),
  };
}
