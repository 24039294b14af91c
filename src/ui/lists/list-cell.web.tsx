import { type RefObject, useEffect } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref: RefObject<ViewInstance | null>;
  index: number;
}

const PAUSE_MS = 30;
const pendingSorts = new WeakMap<Element, number>();

/**
 * The list reuses its cells out of order, while Tab and screen readers follow the page's order. So
 * the cells are put back in order whenever scrolling pauses.
 */
export function ListCell({ ref, index, ...props }: Props) {
  useEffect(() => {
    const cells = (ref.current as HTMLElement | null)?.parentElement;
    if (!cells) return;
    clearTimeout(pendingSorts.get(cells));
    pendingSorts.set(cells, window.setTimeout(sortCells, PAUSE_MS, cells));
  }, [ref, index]);
  return <View ref={ref} {...props} />;
}

function sortCells(parent: HTMLElement) {
  const cells = [...parent.children] as HTMLElement[];
  const sorted = cells.toSorted((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // Moving an element takes its focus away, so the others move around the one that has it.
  const fixed = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[fixed]?.before(...sorted.slice(0, fixed));
  sorted[fixed]?.after(...sorted.slice(fixed + 1));
}
