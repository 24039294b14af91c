import { type Pace, stage } from '@/pacing/pace';
import { MEGABYTE, Refusal } from '@/spreadsheet/read/refusal';
import { unpacking } from '@/spreadsheet/read/unpack';
import { isZip, listZip, type ZipEntry } from '@/spreadsheet/read/zip';

import { openPriceBase } from '../bc3/price-base';
import { openDatanorm } from '../datanorm/datanorm';
import { START_BYTES, type TradeFormat, tradeFormatOf } from '../file-kind';
import {
  type Catalogue,
  CATALOGUE_LIMITS,
  CatalogueRefusal,
  type GroupTables,
  type SourceFile,
} from './catalogue';

const MOST_BYTES = CATALOGUE_LIMITS.megabytes * MEGABYTE;
const MOST_ZIP_BYTES = CATALOGUE_LIMITS.zipMegabytes * MEGABYTE;
const SPREADSHEET_NAME = /\.(?:xls[xmb]?|ods|csv|tsv)$/i;
const SPREADSHEET_PARTS = ['[content_types].xml', 'content.xml'];
/** How much of the time goes on unpacking, where the files come in an archive. */
const UNPACKING = 0.4;
/** Unpacked bytes are put away in pieces of about this size. */
const PIECE_BYTES = MEGABYTE;

interface Options {
  /** Puts the pieces that `next` gives out of memory, and lets them be read as one file. */
  writeScratch(next: () => Promise<Uint8Array | null>): Promise<SourceFile['readPart']>;
  /** The last import's tables. */
  remembered?: GroupTables;
}

/** A picked file, or one inside a picked archive. */
interface Member {
  name: string;
  size: number;
  format: TradeFormat | undefined;
  open(pace: Pace, options: Options): Promise<SourceFile> | SourceFile;
}

/** Whether the files are for `openCatalogue`, and not one spreadsheet. It reads little of them. */
export async function isCatalogue(files: readonly SourceFile[]): Promise<boolean> {
  const [file] = files;
  if (!file || files.length > 1) return files.length > 1;
  // Too large to look into, so its name decides which limit it is told of.
  if (file.size > MOST_ZIP_BYTES && SPREADSHEET_NAME.test(file.name)) return false;
  try {
    return (await membersOf(file)).some(isReadable);
  } catch (error) {
    if (error instanceof CatalogueRefusal) return true;
    // The spreadsheet reader meets the same fault in the archive, and names it.
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/**
 * Goes through DATANORM files or one BC3 file, loose or in zip archives, and notes where each item
 * is. It rejects with a `CatalogueRefusal` or a `Refusal`.
 */
export async function openCatalogue(
  files: readonly SourceFile[],
  pace: Pace,
  options: Options,
): Promise<Catalogue & { unreadFiles: string[] }> {
  const members: Member[] = [];
  for (const file of files) members.push(...(await membersOf(file)));
  const read = members.filter(isReadable).sort((a, b) => (baseName(a) < baseName(b) ? -1 : 1));
  const size = read.reduce((sum, member) => sum + member.size, 0);
  if (read.length === 0) throw new CatalogueRefusal('severalFiles');
  if (size > MOST_BYTES) throw new CatalogueRefusal('tooLarge');
  const isPriceBase = read.some(({ format }) => format === 'BC3');
  if (isPriceBase && read.length > 1) throw new CatalogueRefusal('mixed');

  const unreadFiles = members.filter((member) => !isReadable(member)).map(({ name }) => name);
  const sources: SourceFile[] = [];
  const share = read.every(({ name }) => files.some((file) => file.name === name)) ? 0 : UNPACKING;
  let done = 0;
  for (const member of read) {
    const own = stage(pace, (share * done) / size, (share * (done + member.size)) / size);
    sources.push(await member.open(own, options));
    done += member.size;
  }
  // Lets go of the archives.
  members.length = read.length = 0;
  const scanning = stage(pace, share, 1);
  const catalogue = isPriceBase
    ? await openPriceBase(sources[0] as SourceFile, scanning)
    : await openDatanorm(sources, scanning, options.remembered);
  return { ...catalogue, unreadFiles };
}

const isReadable = ({ format }: Member) => format === 'DATANORM' || format === 'BC3';

/** DATANORM.001 comes before .002, and both before DATPREIS.001, which corrects them. */
const baseName = ({ name }: Member) => name.slice(name.lastIndexOf('/') + 1).toLowerCase();

async function membersOf(file: SourceFile): Promise<Member[]> {
  const { name, size } = file;
  if (size > MOST_BYTES) throw new CatalogueRefusal('tooLarge');
  const start = await file.readPart(0, Math.min(size, START_BYTES));
  if (!isZip(start)) return [{ name, size, format: tradeFormatOf(start), open: () => file }];

  if (size > MOST_ZIP_BYTES) throw new CatalogueRefusal('zipTooLarge');
  const zip = listZip(await file.readPart(0, size));
  if (SPREADSHEET_PARTS.some((part) => zip.has(part))) {
    return [{ name, size, format: undefined, open: () => file }];
  }
  return [...zip]
    .filter(([path, entry]) => entry.size > 0 && !path.startsWith('__macosx/'))
    .map(([path, entry]) => ({
      name: path,
      size: entry.size,
      format: tradeFormatOf(unpacking(entry)() ?? new Uint8Array()),
      open: (pace, options) => unpacked(path, entry, pace, options),
    }));
}

/** Packed data can only be read from its start, so it is unpacked into a scratch file. */
async function unpacked(name: string, entry: ZipEntry, pace: Pace, options: Options) {
  const next = unpacking(entry);
  const buffer = new Uint8Array(2 * PIECE_BYTES);
  let size = 0;
  const readPart = await options.writeScratch(async () => {
    let length = 0;
    for (let bytes = next(); bytes; bytes = length < PIECE_BYTES ? next() : null) {
      buffer.set(bytes, length);
      length += bytes.length;
      await pace((size += bytes.length) / entry.size);
    }
    return length > 0 ? buffer.slice(0, length) : null;
  });
  return { name, size, readPart };
}

export function fileOfBytes(name: string, bytes: Uint8Array): SourceFile {
  return { name, size: bytes.length, readPart: async (start, end) => bytes.subarray(start, end) };
}
