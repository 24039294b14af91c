// Bills in GAEB XML, GAEB 90 and BC3, written as a test needs them.
import { encode } from 'iconv-lite/web';

import { returnBill } from '@/export/bill';
import { readBill } from '@/import/bill';

import { bc3 } from './catalogues';

const span = (text) => `<p><span>${text}</span></p>`;

export const described = (short, long = '') => `<Description><CompleteText>
  <DetailTxt><Text>${long.startsWith('<') ? long : span(long)}</Text></DetailTxt>
  <OutlineText><OutlTxt><TextOutlTxt>${span(short)}</TextOutlTxt></OutlTxt></OutlineText>
  </CompleteText></Description>`;

export const item = (part, children, name = 'Item') =>
  `<${name} ID="I${part}" RNoPart="${part}">${children}</${name}>`;

export const category = (part, label, body, flags = '') =>
  `<BoQCtgy ID="C${part}" RNoPart="${part}"><LblTx>${span(label)}</LblTx>${flags}
   <BoQBody>${body}</BoQBody></BoQCtgy>`;

export const gaebXmlText = (body, { phase = 83, version = '3.3', info = '' } = {}) => {
  const namespace = version === '3.1' ? '200407' : `DA${phase}/${version}`;
  return `<?xml version="1.0" encoding="UTF-8"?>
  <GAEB xmlns="http://www.gaeb.de/GAEB_DA_XML/${namespace}">
  <GAEBInfo><Version>${version}</Version><VersDate>2013-10</VersDate></GAEBInfo>
  <PrjInfo><NamePrj>P-7</NamePrj></PrjInfo>
  <Award><DP>${phase}</DP><AwardInfo><Cur>EUR</Cur></AwardInfo>
  <OWN><Address><Name1>Stadt A</Name1></Address><AwardNo>V-1</AwardNo></OWN>
  <BoQ ID="B"><BoQInfo><Name>7</Name><LblBoQ>Rohbau &amp; Dach</LblBoQ>
  <BoQBkdn><Type>Item</Type><Length>4</Length><Num>Yes</Num></BoQBkdn>${info}</BoQInfo>
  <BoQBody>${body}</BoQBody></BoQ></Award></GAEB>`;
};

export const gaebXml = (...what) => encode(gaebXmlText(...what), 'utf-8');

/** One position of each kind. */
export const SHELL_XML =
  `<Remark ID="R">${described('Vorbemerkung', 'Zufahrt von Norden.')}</Remark>` +
  category(
    '01',
    'Erdarbeiten',
    `<Itemlist>
    ${item('10', `<Qty>12.500</Qty><QU>m³</QU>${described('Aushub', 'Boden lösen.')}`)}
    ${item('20', `<LumpSumItem>Yes</LumpSumItem><QU>psch</QU>${described('Einrichten')}`)}
    ${item('25', `<MarkupType>AllInCat</MarkupType>${described('Winter')}`, 'MarkupItem')}
    ${item('30', `<Provis>WithoutTotal</Provis><Qty>5</Qty><QU>h</QU>${described('Pumpe')}`)}
    ${item('40', `<Provis>WithTotal</Provis><Qty>2</Qty><QU>St</QU>${described('Schacht')}`)}
    ${item('50', `<ALNSerNo>0</ALNSerNo><Qty>10</Qty><QU>m2</QU>${described('Pflaster')}`)}
    ${item('60', `<ALNSerNo>1</ALNSerNo><Qty>10</Qty><QU>m2</QU>${described('Asphalt')}`)}
    ${item('70', `<QtyTBD>Yes</QtyTBD><QU>t</QU>${described('Stahl')}`)}
    </Itemlist>`,
  );

export function gaeb90(records, { phase = 83, mask = '1122PPPPI', encoding = 'cp850' } = {}) {
  const lines = [`${`00        ${phase}L`.padEnd(62)}${mask}90`, ...records.trim().split(/\n\s*/)];
  const numbered = lines.map((it, at) => `${it.padEnd(74)}${String(at + 1).padStart(6, '0')}\r\n`);
  return encode(numbered.join(''), encoding);
}

/** The same kinds of position, with numbers padded by zeros and by spaces. */
export const SHELL_90 = `
  01Rohbau
  03Stadt A
  08EURO  Euro
  20
  26   Zufahrt über die Straße im Norden.
  1101       N
  12Erdarbeiten für
  12Gebäude
  110101     N
  12Gräben
  2101010010 NNN         00000012500m³
  25Aushub
  26   Boden lösen,
  2601Aseitlich lagern.
  2101010020 NNN         00000001000psch
  25Einrichten
  2101010025 NNN     Z
  25Winter
  2101010030 NEN         00000005000h
  25Pumpe
  2101010040 NMN         00000002000St
  25Schacht
  310101
  3101
  11 2       N
  12Flächen
  21 2    50 GNN0010     00000010000m2
  25Pflaster
  21 2    50AANN0011     00000010000m2
  25Asphalt
  21 2    70 NNN       X            t
  25
  26   Stahl
  31 2
  99`;

/** A wall that stands in two chapters, with indirect costs, a percentage and a parked concept. */
const HOUSE_BC3 = String.raw`
  ~V|Autor|FIEBDC-3/2016|Programa|Zonas\Norte\Sur\|ANSI|
  ~K|\2\2\3\2\2\2\2\EUR\|2\13\6\5\21|3\2\\3\3\\2\2\2\2\2\2\2\2\EUR\|
  ~C|CASA##||Casa pequeña|1004.68|010126|0|
  ~D|CASA##|@SinRef#\1\1\A#\1\1\B\\\|
  ~C|@SinRef#||Sin uso|0|010126|0|
  ~D|@SinRef#|VIEJO\1\0\|
  ~C|VIEJO|ud|Concepto viejo|9|010126|0|
  ~C|A#||Albañilería|953.54|010126|0|
  ~D|A#|MURO\1\14.4\|
  ~Y|A#|01.02\1\1\%SEG\1\0.1\|
  ~M|A#\MURO|2\1\|14.4|\Planta baja\\\\\\Fachada\2\3.2\\2.5\\Puerta\-1\.8\\2\1\\\\\\|
  ~C|B#||Jardín|51.14|010126|0|
  ~D|B#|MURO\2\1\|
  ~C|MURO|m2|Fábrica de ladrillo|25.07\30\|010126|0|
  ~T|MURO|Ladrillo hueco
  recibido con mortero.|
  ~D|MURO|OFI\1\0.6\|
  ~C|01.02|PA|Ayudas|488.86|010126|0|
  ~C|%SEG|%|Seguridad|10|010126|0|
  ~C|OFI|h|Oficial|20|010126|1|
  ~O|OFI|PROVEEDOR\18\|`;

export const house = (change = (text) => text, encoding) => bc3(change(HOUSE_BC3), encoding);

const scaled = (figure, scale) => (figure === undefined ? null : Math.round(figure * scale));

/** Reads a file and returns it. `answer` gives an entry's price, quantity and rate as plain numbers. */
export async function returned(bytes, answer, sender = {}) {
  const bill = await readBill(bytes);
  const entries = new Map(
    bill.entries.map((entry) => {
      const { price, quantity, rate } = answer(entry) ?? {};
      const figures = { price: scaled(price, 1e4), quantity: scaled(quantity, 1e3) };
      return [entry.key, { ...figures, rate: scaled(rate, 1e3) }];
    }),
  );
  const bidder = { name: 'Bau GmbH', address: 'Weg 1\n12345 Ort' };
  const bid = { bidder, currency: 'EUR', date: '2027-03-09', entries, ...sender };
  return returnBill(bytes, bill, bid, () => undefined);
}
