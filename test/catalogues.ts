// DATANORM and BC3 files, written as a test needs them.
import { encode } from 'iconv-lite/web';

const V4 = `${'V 060127Muster Baustoffe'.padEnd(123)}04EUR`;
const V5 = 'V;050;A;20270106;EUR;Muster Baustoffe;;;;;;;;;;';

const fileOf = (lines, encoding) =>
  encode(
    `${lines.join('\n').replace(/^\s+/gm, '').trimEnd()}\n`.replaceAll('\n', '\r\n'),
    encoding,
  );

export const datanorm4 = (records, encoding = 'cp850') => fileOf([V4, records], encoding);
export const datanorm5 = (records, encoding = 'cp850') => fileOf([V5, records], encoding);
export const bc3 = (records, encoding = 'windows-1252') => fileOf([records], encoding);

/** Two product groups, and one article of each kind of price. */
export const WHOLESALER = {
  'DATANORM.001': datanorm4(`
    A;N;1001;00;Dübel;8 mm;1;2;Stk;450;R1;01;;
    A;N;1002;00;Kupferrohr;15 mm;1;0;m;1000;R2;02;;
    A;N;1003;00;Kugelhahn;1/2";2;0;Stk;612;R2;02;;`),
  'DATANORM.RAB': datanorm4('R;;R2;1;4000;Rohre;;'),
  'DATANORM.WRG': datanorm4('S;;01;Befestigung;;;\nS;;02;Sanitär;;;'),
};

/** A wall of bricks and mortar, where the mortar is itself made on site. */
export const priceBase = ({ brick = '0.20', wall = '26.01' } = {}) =>
  bc3(String.raw`
    ~V|Editor|FIEBDC-3/2016|Programa|Zonas\Norte\Sur\|ANSI|
    ~K|\2\2\3\2\2\2\2\EUR\|0|
    ~C|BASE##||Base de precios||010127|0|
    ~D|BASE##|ALB#\1\1\PIN\1\1\|
    ~C|ALB#||Albañilería||010127|0|
    ~D|ALB#|MURO\1\1\|
    ~C|PIN#||Pintura||010127|0|
    ~D|PIN#|LISA\1\1\|
    ~C|MURO|m2|Fábrica de ladrillo|${wall}\30\|010127|0|
    ~T|MURO|Fábrica de ladrillo
    recibida con mortero.|
    ~D|MURO|LAD\1\50\MOR\1\0.05\OFI\1\0.6\%AUX\1\0.02\|
    ~C|MOR|m3|Mortero|70|010127|0|
    ~D|MOR|CEM\1\0.25\OFI\1\2\|
    ~C|LISA|m2|Pintura lisa|5.5|010127|0|
    ~C|LAD|ud|Ladrillo|${brick}|010127|3|
    ~C|CEM|t|Cemento|120|010127|3|
    ~C|OFI|h|Oficial|20|010127|1|`);
