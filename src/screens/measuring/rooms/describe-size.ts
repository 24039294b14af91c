import { lengthText } from '@/domain/measuring/length';
import type { Room } from '@/domain/measuring/room';
import type { Formats } from '@/i18n/formats';

/** "3.20 × 2.40 × 2.50 m". */
export function describeSize({ length, width, height, system }: Room, format: Formats): string {
  const sizes = [length, width, height].map((size) => lengthText(size, system, format.number));
  return sizes.join(' × ') + (system === 'metric' ? ' m' : '');
}
