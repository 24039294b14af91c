import type { Printable } from '@/domain/documents/printable';

/** In points. */
export const PAPER: Record<Printable['paper'], { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const INK = {
  text: '0F172A',
  muted: '475569',
  rule: 'D5DCE6',
  band: 'EEF2F6',
  bar: '1E293B',
  onBar: 'FFFFFF',
  accent: 'FBBF24',
};

export const LOGO_BOX = { width: 170, height: 48 };
export const SIGNATURE_BOX = { width: 200, height: 64 };

interface Size {
  width: number;
  height: number;
}

/** The largest size of the same shape that fits the box. */
export function fitted({ width, height }: Size, box: Size): Size & { scale: number } {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale, scale };
}
