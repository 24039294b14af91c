export const MAX_LOGO_BYTES = 1_000_000;
/** A small file can still unfold into more pixels than a phone can draw. */
export const MAX_LOGO_SIDE = 5_000;

export interface ImageShape {
  format: 'png' | 'jpeg';
  width: number;
  height: number;
}

export interface Logo extends ImageShape {
  base64: string;
}

export function logoUri({ format, base64 }: Logo): string {
  return `data:image/${format};base64,${base64}`;
}

/** Null for anything but a whole PNG or JPEG: the two that every spreadsheet and browser shows. */
export function imageShape(bytes: Uint8Array): ImageShape | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const shape = bytes.length > PNG_HEAD ? (pngShape(view) ?? jpegShape(view)) : null;
  return shape && shape.width > 0 && shape.height > 0 ? shape : null;
}

const PNG_HEAD = 24;
const PNG = { start: 0x89504e47, end: 0x49454e44, firstChunk: 8, chunkFrame: 12 };

function pngShape(view: DataView): ImageShape | null {
  if (view.getUint32(0) !== PNG.start) return null;
  for (
    let at = PNG.firstChunk;
    at + 8 <= view.byteLength;
    at += PNG.chunkFrame + view.getUint32(at)
  ) {
    if (view.getUint32(at + 4) === PNG.end) {
      return { format: 'png', width: view.getUint32(16), height: view.getUint32(20) };
    }
  }
  return null;
}

const JPEG = { start: 0xffd8, end: 0xffd9, frames: [0xffc0, 0xffc1, 0xffc2] };

function jpegShape(view: DataView): ImageShape | null {
  if (view.getUint16(0) !== JPEG.start) return null;
  let frame = 2;
  while (frame + 9 <= view.byteLength && !JPEG.frames.includes(view.getUint16(frame))) {
    frame += 2 + view.getUint16(frame + 2);
  }
  for (let end = view.byteLength - 2; end >= frame + 9; end--) {
    if (view.getUint16(end) === JPEG.end) {
      return {
        format: 'jpeg',
        width: view.getUint16(frame + 7),
        height: view.getUint16(frame + 5),
      };
    }
  }
  return null;
}
