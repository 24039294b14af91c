import {
  gaeb90,
  gaebXml,
  gaebXmlText,
  house,
  returned,
  SHELL_90,
  SHELL_XML,
} from '@test/trade-bills';
import { decode } from 'iconv-lite/web';

import { readBill } from '@/import/bill';

const ANSWERS = {
  Aushub: { price: 10.005, quantity: 99 },
  Einrichten: { price: 500 },
  Winter: { rate: -2.5 },
  Pumpe: { price: 7 },
  Pflaster: { price: 30 },
  Asphalt: { price: 40 },
  Stahl: { price: 1000, quantity: 1.25 },
};
const answering = (changes) => (entry) => ({ ...ANSWERS, ...changes })[entry.description];
/** 125.06 and 500.00, less 15.63, and then 300.00 and 1,250.00. */
const NET = 21_594_300n;

describe('an X84', () => {
  const x84 = async (options, changes, sender) =>
    decode(
      (await returned(gaebXml(SHELL_XML, options), answering(changes), sender)).bytes,
      'utf-8',
    );

  test("repeats the bill's tree with prices, and the quantities that were left to the bidder", async () => {
    const file = await returned(gaebXml(SHELL_XML), answering());
    expect(file).toMatchObject({ extension: 'x84', net: NET });
    expect(decode(file.bytes, 'utf-8').split('\n').slice(1, -1)).toEqual([
      '<GAEB xmlns="http://www.gaeb.de/GAEB_DA_XML/DA84/3.3">',
      '<GAEBInfo><Version>3.3</Version><VersDate>2021-05</VersDate><Date>2027-03-09</Date><ProgSystem>Construction Estimates</ProgSystem></GAEBInfo>',
      '<PrjInfo><NamePrj>P-7</NamePrj></PrjInfo>',
      '<Award><DP>84</DP>',
      '<AwardInfo><Cur>EUR</Cur></AwardInfo>',
      '<CTR><Address><Name1>Bau GmbH</Name1><Street>Weg 1</Street><PCode>12345</PCode><City>Ort</City></Address><AwardNo>V-1</AwardNo></CTR>',
      '<BoQ ID="B">',
      '<BoQInfo><Name>7</Name><BoQBkdn><Type>Item</Type><Length>4</Length><Num>Yes</Num></BoQBkdn><Totals><Total>2159.43</Total></Totals></BoQInfo>',
      '<BoQBody>',
      '<BoQCtgy ID="C01" RNoPart="01"><BoQBody>',
      '<Itemlist>',
      '<Item ID="I10" RNoPart="10"><UP>10.005</UP><IT>125.06</IT></Item>',
      '<Item ID="I20" RNoPart="20"><UP>500.000</UP><IT>500.00</IT></Item>',
      '<MarkupItem ID="I25" RNoPart="25"><ITMarkup>625.06</ITMarkup><Markup>-2.500</Markup><IT>-15.63</IT></MarkupItem>',
      '<Item ID="I30" RNoPart="30"><UP>7.000</UP></Item>',
      '<Item ID="I40" RNoPart="40"><NotOffered>Yes</NotOffered></Item>',
      '<Item ID="I50" RNoPart="50"><UP>30.000</UP><IT>300.00</IT></Item>',
      '<Item ID="I60" RNoPart="60"><UP>40.000</UP><IT>0.00</IT></Item>',
      '<Item ID="I70" RNoPart="70"><Qty>1.250</Qty><UP>1000.000</UP><IT>1250.00</IT></Item>',
      '</Itemlist>',
      '</BoQBody><Totals><Total>2159.43</Total></Totals></BoQCtgy>',
      '</BoQBody></BoQ></Award></GAEB>',
    ]);
  });

  test.each([
    ['3.2', 'DA84/3.2'],
    ['3.1', '200407'],
  ])('stays in version %s', async (version, namespace) => {
    expect(await x84({ phase: 86, version })).toContain(
      `GAEB_DA_XML/${namespace}">\n<GAEBInfo><Version>${version}</Version><VersDate>2013-10<`,
    );
  });

  test('is in the latest version if the bill has no namespace', async () => {
    const bare = gaebXmlText(SHELL_XML, { version: '3.1' }).replace(/ xmlns="[^"]*"/, '');
    const { bytes } = await returned(Buffer.from(bare), answering());
    expect(decode(bytes, 'utf-8')).toBe(await x84());
  });

  test("holds the builder's name and address as text, in fields of the schema's lengths", async () => {
    const name = 'Hoch- & Tiefbau <Süd> Gesellschaft mit beschränkter Haftung\u0007';
    const bidder = { name, address: 'Hof 2, Weg 1, A-1010 Wien, Österreich' };
    expect(await x84({}, {}, { bidder })).toContain(
      '<Name1>Hoch- &amp; Tiefbau &lt;Süd&gt; Gesellschaft mit</Name1><Name2>beschränkter Haftung </Name2>' +
        '<Street>Hof 2, Weg 1</Street><PCode>A-1010</PCode><City>Wien</City><Country>Österreich</Country>',
    );
  });
});

test('a D84 has each figure in its columns, whatever the name of the builder holds', async () => {
  const bidder = { name: 'Müller 🔨 „Bau“\r\n99', address: '' };
  const file = await returned(gaeb90(SHELL_90), answering(), { bidder });
  const records = decode(file.bytes, 'cp850').split('\r\n').slice(0, -1);
  expect(file).toMatchObject({ extension: 'd84', net: NET });
  expect(records.map((it) => it.slice(74))).toEqual(
    records.map((_, at) => String(at + 1).padStart(6, '0')),
  );
  expect(records.map((it) => it.slice(0, 74).trimEnd())).toEqual([
    '00        84L                                                 1122PPPPI90',
    '01Rohbau',
    '03Stadt A',
    '04Müller ? "Bau"  99',
    '08EURO  Euro',
    '2301010010  00000010005 000000012506',
    '2301010020  0000050000  000000050000',
    '2301010025             -000000001563                   -00250 000000062506',
    '2301010030  0000000700  000000000000',
    '320101      000000060943',
    '3201        000000060943',
    '23 2    50  0000003000  000000030000',
    '23 2    50A 0000004000  000000000000',
    '23 2    70  0000100000  000000125000 00000001250',
    '32 2        000000155000',
    '99000000215943                                                       00007',
  ]);
});

test.each([
  ['a fourth decimal', () => gaebXml(SHELL_XML), { Aushub: { price: 0.0345 } }, '01.10'],
  ['a price past its columns', () => gaeb90(SHELL_90), { Pumpe: { price: 1e8 } }, '01.01.0030'],
  ['a third decimal of a rate', () => gaeb90(SHELL_90), { Winter: { rate: 1.125 } }, '01.01.0025'],
])('GAEB refuses %s by name, and never rounds it', async (_, build, changes, subject) => {
  await expect(returned(build(), answering(changes))).rejects.toMatchObject({
    code: 'doesNotFit',
    subject,
  });
});

describe('a BC3 file', () => {
  const answer = ({ number }) =>
    ({ MURO: { price: 30.125 }, '01.02': { price: 100 }, '%SEG': { rate: 5 } })[number];

  test.each(['windows-1252', 'cp850', 'utf-8'])(
    'keeps its texts in %s, and nothing of the old prices',
    async (encoding) => {
      const file = await returned(house(undefined, encoding), answer);
      expect(file).toMatchObject({ extension: 'bc3', net: 6_207_400n });
      expect(decode(file.bytes, encoding).replaceAll('\r', '')).toBe(
        String.raw`~V|Autor|FIEBDC-3/2016|Programa|Zonas|ANSI|
      ~K|\2\2\3\2\3\3\2\EUR\|0\13\6\\21|3\2\\3\3\\3\2\2\2\2\2\2\3\EUR\|
      ~C|CASA##||Casa pequeña|620.74|090327|0|
      ~D|CASA##|@SinRef#\1\1\A#\1\1\B\\\|
      ~C|@SinRef#||Sin uso|0|090327|0|
      ~D|@SinRef#||
      ~C|A#||Albañilería|560.49|090327|0|
      ~D|A#|MURO\1\14.4\|
      ~Y|A#|01.02\1\1\%SEG\1\0.05\|
      ~M|A#\MURO|2\1\|14.4|\Planta baja\\\\\\Fachada\2\3.2\\2.5\\Puerta\-1\.8\\2\1\\\\\\|
      ~C|B#||Jardín|60.25|090327|0|
      ~D|B#|MURO\2\1\|
      ~C|MURO|m2|Fábrica de ladrillo|30.125|090327|0|
      ~T|MURO|Ladrillo hueco
      recibido con mortero.|
      ~C|01.02|PA|Ayudas|100|090327|0|
      ~C|%SEG|%|Seguridad|5|090327|0|
      `.replace(/^ +/gm, ''),
      );
    },
  );

  test('keeps a text whole that has tildes in it, however long', async () => {
    const text = `Ladrillo hueco${' de ~5 cm ~aprox'.repeat(1_500)}`;
    const source = house((file) => file.replace('Ladrillo hueco', text));
    for (const bytes of [source, (await returned(source, answer)).bytes]) {
      const { entries } = await readBill(bytes);
      expect(entries.find(({ number }) => number === 'MURO').longText).toContain(`${text}\n`);
    }
  });

  test('reads back as the bid', async () => {
    const bill = await readBill((await returned(house(), answer)).bytes);
    expect(bill.statedNet).toBe(6_207_400n);
    expect(bill.entries.flatMap(({ price, rate }) => price ?? rate ?? [])).toEqual([
      301_250, 1_000_000, 5_000, 301_250,
    ]);
  });

  test.each([31, undefined])('refuses a code whose second price is %s, by name', async (price) => {
    const twice = (entry) => (entry.quantity === 2_000 ? { price } : answer(entry));
    await expect(returned(house(), twice)).rejects.toMatchObject({
      code: 'twoPrices',
      subject: 'MURO',
    });
  });
});
