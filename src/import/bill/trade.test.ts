import { bc3, priceBase, WHOLESALER } from '@test/catalogues';
import { sized } from '@test/size';
import {
  category,
  described,
  gaeb90,
  gaebXml,
  gaebXmlText,
  house,
  item,
  returned,
  SHELL_90,
  SHELL_XML,
} from '@test/trade-bills';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite/web';

import { linesOfBill } from '@/domain/bills/lines';
import { BillRefusal } from '@/domain/bills/refusal';
import { createPace } from '@/pacing/pace';

import { fileOfBytes, openCatalogue } from '../formats/catalogue';
import { readBill } from '.';

const entriesOf = async (bytes) => (await readBill(bytes)).entries;
const positionsOf = async (bytes) =>
  (await entriesOf(bytes)).filter((it) => it.kind === 'position');
const list = (...items) => `<Itemlist>${items.join('')}</Itemlist>`;
const simple = (part, flags = '') =>
  item(part, `${flags}<Qty>1</Qty><QU>St</QU>${described(`Text ${part}`)}`);
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at)).join('\n');

/** An entry on one line: its depth, its number, its words and what is special about it. */
function summary({ depth, number, description, longText, kind, quantity, unit, role, ...entry }) {
  const start = `${depth} ${number} ${description || longText}`;
  if (kind === 'percentage')
    return `${start}: % of ${entry.baseKeys.map((key) => key.split('|')[0])}`;
  if (kind !== 'position') return start;
  const marks = `${role === 'counted' ? '' : ` ${role}`}${entry.isLumpSum ? ' lump' : ''}`;
  return `${start}: ${quantity === null ? '?' : quantity / 1000} ${unit}${marks}`;
}

describe('GAEB XML', () => {
  test.each([
    [83, '3.3'],
    [81, '3.2'],
    [86, '3.1'],
  ])('each kind of position of an X%d in version %s keeps its meaning', async (phase, version) => {
    const bill = await readBill(gaebXml(SHELL_XML, { phase, version }));
    expect(bill).toMatchObject({ title: 'Rohbau & Dach', client: 'Stadt A', currency: 'EUR' });
    expect(bill.entries.map(summary)).toEqual([
      '0  Vorbemerkung',
      '0 01 Erdarbeiten',
      '1 01.10 Aushub: 12.5 m3',
      '1 01.20 Einrichten: 1 psch lump',
      '1 01.25 Winter: % of 01.10,01.20',
      '1 01.30 Pumpe: 5 h optional',
      '1 01.40 Schacht: 2 u',
      '1 01.50 Pflaster: 10 m2',
      '1 01.60 Asphalt: 10 m2 alternative',
      '1 01.70 Stahl: ? t',
    ]);
  });

  test.each([
    ['a byte order mark', (text) => encode(text, 'utf-8', { addBOM: true })],
    ['UTF-16', (text) => encode(text.replace('UTF-8', 'UTF-16'), 'utf-16')],
    ['Latin-1', (text) => encode(text.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['another encoding than it declares', (text) => encode(text, 'windows-1252')],
    [
      'prefixes',
      (text) => encode(text.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g'), 'utf-8'),
    ],
  ])('a file with %s reads like any other', async (_, save) => {
    expect(await readBill(save(gaebXmlText(SHELL_XML)))).toEqual(
      await readBill(gaebXml(SHELL_XML)),
    );
  });

  test('a long text keeps its words, lines, lists and tables, and drops its pictures', async () => {
    const long = `<p>
        <span>Wand</span><span> </span><span>&lt;24 cm&gt;</span><br/><span><![CDATA[A &amp; B]]></span>
      </p>
      <p><image>${'QUJD'.repeat(100_000)}</image></p><p/>
      <ul><li><p><span>eins</span></p></li><li><span>zwei_x0041_</span></li></ul>
      <table><tr><td><p><span>Dicke</span></p></td><td><p><span>24</span></p></td></tr></table>`;
    const sub = `<SubDescr><SubDNo>1</SubDNo>${described('Sturz', 'Beton')}<Qty>2.5</Qty><QU>m</QU></SubDescr>`;
    const file = gaebXml(
      list(item('1', `<Qty>1</Qty><QU>St</QU>${described('Wand', long)}${sub}`)),
    );
    expect(await positionsOf(file)).toMatchObject([
      {
        quantity: 1_000,
        longText:
          'Wand <24 cm>\nA &amp; B\n\n- eins\n- zwei_x0041_\nDicke   24\n\n1 Sturz (2,5 m)\nBeton',
      },
    ]);
  });

  test('surcharges cover the positions since the last one, the marked ones, or those they list', async () => {
    const markup = (part, type, more = '') =>
      item(part, `<MarkupType>${type}</MarkupType>${more}${described('Z')}`, 'MarkupItem');
    const listed = '<MarkupSubQty><RefItem IDRef="I8"/><SubQty>0.5</SubQty></MarkupSubQty>';
    const entries = await entriesOf(
      gaebXml(
        list(
          simple('1'),
          markup('2', 'AllInCat'),
          simple('3'),
          simple('4', '<MarkupIt>Yes</MarkupIt>'),
          markup('5', 'AllInCat'),
          markup('6', 'IdentAsMark'),
          markup('7', 'ListInSubQty', listed),
          simple('8'),
        ),
      ),
    );
    const percentages = entries.filter(({ kind }) => kind === 'percentage');
    expect(percentages.map(summary)).toEqual([
      '0 2 Z: % of 1',
      '0 5 Z: % of 3,4',
      '0 6 Z: % of 4',
      '0 7 Z: % of 8',
    ]);
    expect(Object.values(percentages[3].baseQuantities)).toEqual([500]);
  });

  test('a lump sum with a quantity of zero counts once', async () => {
    const whole = item('1', `<LumpSumItem>Yes</LumpSumItem><Qty>0.000</Qty>${described('A')}`);
    expect(await positionsOf(gaebXml(list(whole)))).toMatchObject([{ quantity: 1_000 }]);
  });

  test('an order gives its prices, its total, its choices and what it withdrew', async () => {
    const body = list(
      item(
        '1',
        `<Qty>12345678.012</Qty><QU>m</QU><UP>-0.015</UP><IT>-185185.17</IT>${described('A')}`,
      ),
      simple('2', '<ALNSerNo>0</ALNSerNo><Accepted>BasReject</Accepted>'),
      simple('3', '<ALNSerNo>1</ALNSerNo><Accepted>AltAccept</Accepted><RefRNo IDRef="I2"/>'),
      simple('4', '<NotAppl>Yes</NotAppl>'),
    );
    const bill = await readBill(
      gaebXml(
        category('1', 'A', body) + category('2', 'B', list(simple('5')), '<ALNSerNo>1</ALNSerNo>'),
        { phase: 86, info: '<Totals><Total>10.50</Total></Totals>' },
      ),
    );
    expect(bill.statedNet).toBe(105_000n);
    expect(bill.entries.filter(({ depth }) => depth === 1)).toMatchObject([
      { quantity: 12_345_678_012, price: -150, statedAmount: -1_851_851_700n },
      { role: 'alternative' },
      { role: 'counted', parentText: 'Text 2' },
      { kind: 'remark', description: '1.4 entfällt: Text 4' },
      { role: 'alternative' },
    ]);
  });

  test("a DOCTYPE's entities are never expanded", async () => {
    const doctype = '<!DOCTYPE GAEB [<!ENTITY a "many"><!ENTITY b "&a;&a;&a;">]><GAEB';
    const text = gaebXmlText(list(item('1', `<Qty>1</Qty>${described('&b;')}`)));
    const [position] = await positionsOf(Buffer.from(text.replace('<GAEB', doctype)));
    expect(position.description).toBe('&b;');
  });
});

describe('GAEB 90', () => {
  test.each(['cp850', 'windows-1252', 'utf-8'])(
    'each kind of position keeps its meaning, in %s',
    async (encoding) => {
      const bill = await readBill(gaeb90(SHELL_90, { encoding }));
      expect(bill).toMatchObject({ title: 'Rohbau', client: 'Stadt A', currency: 'EUR' });
      expect(bill.entries[3].longText).toBe('Boden lösen,\nseitlich lagern.');
      expect(bill.entries.map(summary)).toEqual([
        '0  Zufahrt über die Straße im Norden.',
        '0 01 Erdarbeiten für Gebäude',
        '1 01.01 Gräben',
        '2 01.01.0010 Aushub: 12.5 m3',
        '2 01.01.0020 Einrichten: 1 psch lump',
        '2 01.01.0025 Winter: % of 01.01.0010,01.01.0020',
        '2 01.01.0030 Pumpe: 5 h optional',
        '2 01.01.0040 Schacht: 2 u',
        '0 2 Flächen',
        '1 2.50 Pflaster: 10 m2',
        '1 2.50.A Asphalt: 10 m2 alternative',
        '1 2.70 Stahl: ? t',
      ]);
    },
  );

  test('groups that are never closed nest by their numbers', async () => {
    const unclosed = SHELL_90.replace(/\n\s*31.*/g, '');
    expect(await entriesOf(gaeb90(unclosed))).toEqual(await entriesOf(gaeb90(SHELL_90)));
  });

  test.each(['cp850', 'windows-1252', 'utf-8'])(
    'a bill of one position is read in %s',
    async (encoding) => {
      const description = 'Öl im Gebäude lösen, Tür und Übergang zur Straße säubern';
      const file = gaeb90(`2101010010 NNN         00000001000m²\n25${description}\n99`, {
        encoding,
      });
      expect(await positionsOf(file)).toMatchObject([{ description, unit: 'm2' }]);
    },
  );

  test('lots, a preamble, sub-descriptions and prices are read', async () => {
    const records = `10 1Rohbau\n21010      NNL        -00000002000St\n23010       00000012345-000000002469
      25Kessel\n24 1 00000003000St\n25Ventil\n33 1\n10 2Dach\n21010      NNN         00000001000St\n25Luke\n99000000002469`;
    const preamble = Buffer.from('T0\r\nT1Es gilt die VOB.\r\nT9\r\n');
    const bill = await readBill(
      Buffer.concat([preamble, gaeb90(records, { phase: 86, mask: 'PPP000000' })]),
    );
    expect(bill.entries.map(summary)).toEqual([
      '0  Es gilt die VOB.',
      '0 1 Rohbau',
      '1 1.010 Kessel: -2 u',
      '0 2 Dach',
      '1 2.010 Luke: 1 u',
    ]);
    expect(bill.entries[2]).toMatchObject({
      price: 123_450,
      statedAmount: -246_900n,
      longText: '1 Ventil (3 St)',
    });
    expect(bill.statedNet).toBe(246_900n);
  });
});

describe('BC3', () => {
  const measured = async (unit, quantity, lines) => {
    const file = bc3(String.raw`~C|R##||R|||0|
      ~D|R##|A\1\ ${quantity}\|
      ~C|A|${unit}|A|1||0|
      ~M|R##\A|1\|${quantity}|${lines}|`);
    const [{ measurements }] = await positionsOf(file);
    return measurements?.map((it) =>
      `${it.label} ${it.deduct ? -it.count : it.count} ${it.dimensions}`.trim(),
    );
  };

  test('chapters give the quantities, and prices hold the indirect costs', async () => {
    const bill = await readBill(house());
    expect(bill).toMatchObject({ title: 'Casa pequeña', currency: 'EUR', statedNet: 10_046_800n });
    expect(bill.entries.map(summary)).toEqual([
      '0 A Albañilería',
      '1 MURO Fábrica de ladrillo: 14.4 m2',
      '1 01.02 Ayudas: 1 PA lump',
      '1 %SEG Seguridad: % of A\\MURO,A\\01.02',
      '0 B Jardín',
      '1 MURO Fábrica de ladrillo: 2 m2',
    ]);
    expect(bill.entries.slice(1, 4)).toMatchObject([
      { code: 'MURO', price: 255_700, longText: 'Ladrillo hueco\nrecibido con mortero.' },
      { code: '', price: 4_986_400 },
      { rate: 10_000 },
    ]);
    expect(bill.entries[1].measurements).toMatchObject([
      { label: 'Planta baja: Fachada', count: 2_000, dimensions: [3_200, 2_500], upright: true },
      { label: 'Puerta', deduct: true, count: 1_000, dimensions: [800, 2_000] },
    ]);
  });

  test.each([
    ['sizes of 1 that only fill a column', 'm2', 12, String.raw`\a\2\3\2\1`, ['a 2000 3000,2000']],
    ['fewer sizes than the unit has', 'm3', 5, String.raw`\a\\5\\`, ['a 1000 5000,1000,1000']],
    ['more sizes than it has', 'kg', 9.48, String.raw`\a\2\6\0.79\ `, ['a (2 × 6 × 0.79) 9480']],
    [
      'a formula',
      'm',
      14,
      String.raw`3\a*(b+c^2)\2\1\2\\\b\1\0\2\ `,
      ['(a*(b+c^2)) 10000 1000', 'b (a*(b+c^2)) 4000 1000'],
    ],
    ['a rounded sum', 'm2', 1.56, String.raw`\\1\1.25\1.25\ `, ['1000 1250,1250']],
    ['another sum than the chapter', 'm2', 7, String.raw`\\1\2\3\ `, undefined],
  ])('a measurement with %s', async (_, unit, quantity, lines, rows) => {
    expect(await measured(unit, quantity, lines)).toEqual(rows);
  });

  test('a chapter that is built twice doubles its quantities, and one that is not built is optional', async () => {
    const last = async (count) =>
      summary(
        (await entriesOf(house((text) => text.replace('B\\\\\\', `B\\1\\${count}\\`)))).at(-1),
      );
    expect(await last(2)).toBe('1 MURO Fábrica de ladrillo: 4 m2');
    expect(await last(0)).toBe('1 MURO Fábrica de ladrillo: 2 m2 optional');
  });

  test('sub-chapters without a # are known by the work that is measured in them', async () => {
    const file = bc3(String.raw`~C|R##||Obra|||
~D|R|6\1\1\|
      ~C|6||Toma|||
~D|6|6_1\1\1\|
      ~C|6_1||Pozo|||
~Y|6_1|P\1\10\|
~M|6_1\P|1\1\1\|10||
      ~C|P||Solado|5||
~D|P|OFI\1\0.25\|
~C|OFI|h|Oficial|20||`);
    expect((await entriesOf(file)).map(summary)).toEqual([
      '0 6 Toma',
      '1 6_1 Pozo',
      '2 P Solado: 10 u',
    ]);
  });

  test('a quantity that the chapter leaves empty is the total of its measurement', async () => {
    const [wall] = await positionsOf(house((text) => text.replace('1\\14.4', '\\')));
    expect(wall.quantity).toBe(14_400);
  });

  test('a percentage is also a share of the percentages above it', async () => {
    const entries = await entriesOf(
      house((text) => `${text.replace('0.1\\', '0.1\\%CI\\1\\0.03\\')}\n~C|%CI|%|Indirectos|3||`),
    );
    expect(summary(entries[4])).toBe('1 %CI Indirectos: % of A\\MURO,A\\01.02,A\\%SEG');
  });

  test('a price that is left out is worked out from its breakdown', async () => {
    const [wall] = await positionsOf(house((text) => text.replace('25.07\\30\\', '')));
    expect(wall.price).toBe(122_400);
  });

  test('a summary that is cut in a word, and a text in RTF, give plain whole words', async () => {
    const rtf = String.raw`{\rtf1{\fonttbl{\f0 Arial;}}\f0 F\'e1brica de ladrillos\par huecos}`;
    const [wall] = await positionsOf(house((text) => text.replace(/Ladrillo hueco[^|]*/, rtf)));
    expect(wall).toMatchObject({ description: 'Fábrica de ladrillos huecos', longText: '' });
  });

  test('a bill without prices that is picked as a pricelist is sent to its own place', async () => {
    const bytes = house((text) => text.replace(/\|[\d.\\]+\|010126/g, '||010126'));
    await expect(
      openCatalogue([fileOfBytes('a.bc3', bytes)], createPace(), {}),
    ).rejects.toMatchObject({ code: 'isBill' });
    expect(await positionsOf(bytes)).toHaveLength(3);
  });
});

const chapters = (count, parts) =>
  bc3(`~V||FIEBDC-3/2016|||ANSI||2|\n~C|R##||R|||\n~D|R##|0\\\\\\|
  ${times(count, (at) => `~C|${at}#||C|||\n~D|${at}#|${`${at + 1}\\1\\2\\`.repeat(parts)}|`)}\n~C|${count}|m|P|||`);
const cut = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

test.each([
  ['no bytes', 'empty', '', () => new Uint8Array()],
  ['more than 30 MB', 'tooLarge', '', () => new Uint8Array(30 * 2 ** 20 + 1)],
  ['half an X83', 'damaged', '', () => cut(gaebXml(SHELL_XML))],
  ['half a D83', 'damaged', '', () => cut(gaeb90(SHELL_90))],
  ['half a BC3', 'damaged', '', () => cut(house())],
  [
    'a concept that is missing',
    'damaged',
    '',
    () => house((text) => text.replace('~C|01.02', '~C|X')),
  ],
  [
    'lost records',
    'damaged',
    '',
    () =>
      Buffer.from(
        Buffer.from(gaeb90(`${SHELL_90}${' '.repeat(67)}00008`))
          .toString('latin1')
          .replace(/^2101010030.*\r\n/m, ''),
        'latin1',
      ),
  ],
  ['an endless tag', 'damaged', '', () => gaebXml(`<Item ${'a '.repeat(100_000)}/>`)],
  ['endless nesting', 'tooDeep', '', () => gaebXml('<a>'.repeat(1_000))],
  ['21 levels of chapters', 'tooDeep', '', () => chapters(22, 1)],
  ['10,001 items', 'tooManyPositions', '', () => gaebXml(list('<Item/>'.repeat(10_001)))],
  ['chapters that multiply', 'tooManyPositions', '', () => chapters(15, 4)],
  [
    'one text thousands of times',
    'tooLarge',
    '',
    () => Buffer.concat([chapters(2, 50), Buffer.from(`~T|2|${'a'.repeat(100_000)}|`)]),
  ],
  [
    'a chapter inside itself',
    'cycle',
    'CASA',
    () => house((text) => text.replace('MURO\\2', 'CASA\\2')),
  ],
  ['a word for a quantity', 'badNumber', '7', () => gaebXml(list(item('7', '<Qty>viel</Qty>')))],
  [
    'a quantity past the format',
    'badNumber',
    '7',
    () => gaebXml(list(item('7', '<Qty>100000000</Qty>'))),
  ],
  [
    'a letter in a quantity',
    'badNumber',
    '01.01.0010',
    () => gaeb90(SHELL_90.replace('12500', '125O0')),
  ],
  [
    'a comma in a quantity',
    'badNumber',
    'MURO',
    () => house((text) => text.replace('14.4', '14,4')),
  ],
  ['only remarks', 'noPositions', '', () => gaebXml(`<Remark>${described('A')}</Remark>`)],
  ['a bid', 'otherPhase', 'X84', () => gaebXml(SHELL_XML, { phase: 84 })],
  ['a bid in GAEB 90', 'otherPhase', 'D84', () => gaeb90('99', { phase: 84 })],
  ['GAEB 2000', 'otherFormat', 'GAEB 2000', () => Buffer.from('#begin[GAEB]\r\n')],
  ['other XML', 'otherFormat', 'XML', () => Buffer.from('<?xml version="1.0"?><a/>')],
  ['a PDF', 'pdfOrPicture', '', () => Buffer.from('%PDF-1.7')],
  ['a price base', 'isCatalogue', 'BC3', priceBase],
  ['DATANORM', 'isCatalogue', 'DATANORM', () => WHOLESALER['DATANORM.001']],
  ['zipped DATANORM', 'isCatalogue', 'DATANORM', () => zipSync(WHOLESALER)],
])('a file with %s is refused as %s', async (_, code, subject, build) => {
  await expect(readBill(build())).rejects.toMatchObject({ name: 'BillRefusal', code, subject });
});

describe('a mutated file gives a sound bill that can be returned, or a refusal', () => {
  const SCRAPS = [
    '',
    '<',
    '>',
    '</Item>',
    '<BoQCtgy>',
    '"',
    '&#0;',
    '|',
    '\\',
    '~',
    '~D|A#|',
    '#',
    '%',
    '-',
    '.',
    '99999999999',
    ' ',
    '\r\n',
    '\r\n11',
    '\r\n21',
    '\r\n31',
    '\0',
    'é',
  ];
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), fc.constantFrom(...SCRAPS)), {
    minLength: 1,
    maxLength: 4,
  });

  async function expectSound(bytes) {
    const bill = await readBill(bytes);
    const keys = new Set(bill.entries.map(({ key }) => key));
    expect(keys.size).toBe(bill.entries.length);
    let deepest = 0;
    for (const { kind, depth, quantity, price, baseKeys = [] } of bill.entries) {
      const figures = [quantity ?? 0, price ?? 0];
      const isSound =
        depth <= deepest &&
        figures.every(Number.isSafeInteger) &&
        baseKeys.every((key) => keys.has(key));
      expect(isSound).toBe(true);
      deepest = depth + (kind === 'section' ? 1 : 0);
    }
    expect(linesOfBill(bill, () => 'id').length).toBeGreaterThanOrEqual(keys.size);
    if (!bill.form) return;
    const file = await returned(bytes, () => ({ price: 1.5, rate: 2 }));
    expect(Buffer.from(file.bytes).toString('latin1')).not.toMatch(/undefined|NaN/);
    if (bill.format !== 'bc3') return;
    const prices = (await positionsOf(file.bytes)).map(({ price }) => price);
    expect(prices).toEqual(bill.entries.filter((it) => it.kind === 'position').map(() => 15_000));
  }

  test.each([
    ['GAEB XML', () => gaebXml(SHELL_XML.replace(/\s+</g, '<'))],
    ['GAEB 90', () => gaeb90(SHELL_90)],
    ['BC3', house],
  ])('in %s', (_, build) => {
    const original = Buffer.from(build()).toString('latin1');
    const property = fc.asyncProperty(edits, async (changes) => {
      const text = changes.reduce((now, [place, length, scrap]) => {
        const at = place % (now.length + 1);
        return now.slice(0, at) + scrap + now.slice(at + length);
      }, original);
      await expectSound(Buffer.from(text, 'latin1')).catch((error) => {
        if (!(error instanceof BillRefusal)) throw error;
      });
    });
    return fc.assert(property, { seed: 15, numRuns: sized(150, 5_000) });
  });
});
