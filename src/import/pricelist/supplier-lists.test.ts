import { itemsOf, preview, reasonsOf } from '@test/importing';

// Invented lists, each awkward in the ways of its country. All are read without any choice.
const LISTS = {
  'German, with gross before net and prices per 100': [
    `Baustoffe Nord;;;;;;
    Preisliste gültig ab 01.01.2027;;;;;;
    Art.-Nr.;EAN;Artikelbezeichnung;ME;PE;Preis inkl. MwSt.;Preis zzgl. MwSt.
    00120;4006381333931;Zementestrich;m²;1;22,02;18,50
    00121;4006381333948;Nageldübel 6x40;Stk;100;14,88;12,50
    00122;4006381333955;Stahlträger;lfm;1;1.428,00;1.200,-`,
    [
      '00120|Zementestrich|m2|18.50',
      '00121|Nageldübel 6x40|100 Stk|12.50',
      '00122|Stahlträger|ml|1200.00',
    ],
  ],
  'German bill of quantities': [
    `Pos.;Menge;Einh.;Kurztext;EP;GP
    01.01;;;Erdarbeiten;;
    01.01.010;12,500;m3;Aushub;24,00;300,00
    01.01.020;1,000;psch;Baustelle einrichten;850,00;850,00
    ;;;Summe Erdarbeiten;;1.150,00`,
    ['01.01.010|Aushub|m3|24.00', '01.01.020|Baustelle einrichten|psch|850.00'],
  ],
  'French, with a header merged over two rows': [
    `Référence;Libellé;U;Prix unitaire;
    ;;;TTC;HT
    PL-13;Plaque de plâtre;M2;5,40 €;4,50 €
    RA-48;Rail de 48;ml;1 440,00 €;1 200,00 €
    ;Total HT;;;1 204,50 €
    ;TVA 20 %;;;240,90 €`,
    ['PL-13|Plaque de plâtre|m2|4.50', 'RA-48|Rail de 48|ml|1200.00'],
  ],
  'Spanish budget, with the unit before the description': [
    `Código;Nat;Ud;Resumen;CanPres;Pres;ImpPres
    E02;Capítulo;;ACONDICIONAMIENTO;;;
    E02AM010;Partida;m2;Desbroce de terreno;120,00;0,65;78,00
    E02CM030;Partida;m3;Excavación a máquina;35,50;2,20;78,10
    E02TT040;Partida;ud;Contenedor de escombros;3,00;95,00;285,00`,
    [
      'E02AM010|Desbroce de terreno|m2|0.65',
      'E02CM030|Excavación a máquina|m3|2.20',
      'E02TT040|Contenedor de escombros|u|95.00',
    ],
  ],
  'Italian, with the share of labour beside the price': [
    `Tariffa;Descrizione dell'articolo;Unità di misura;% Manodopera;Prezzo €
    A.01.001.a;Demolizione di tramezzi;mq;78,50;€ 14,20
    A.01.002;Trasporto a discarica;mc;12,00;€ 1.031,00`,
    ['A.01.001.a|Demolizione di tramezzi|m2|14.20', 'A.01.002|Trasporto a discarica|m3|1031.00'],
  ],
  'Brazilian, with an item number and a code': [
    `Item;Código;Descrição dos serviços;Unid.;Quant.;Valor Unit. (R$);Valor Total (R$)
    1.1;87878;Chapisco em alvenaria;M2;40;R$ 4,35;R$ 174,00
    1.2;90843;Porta de madeira;UN;2;R$ 1.085,90;R$ 2.171,80`,
    ['87878|Chapisco em alvenaria|m2|4.35', '90843|Porta de madeira|u|1085.90'],
  ],
  'Dutch, with a discount': [
    `Artikelcode;Omschrijving;Eenheid;Brutoprijs;Korting %;Nettoprijs
    V4469;Vuren balk 44x69;m1;€ 3,00;20;€ 2,40
    K100;Kozijnanker;stuks;€ 1,-;20;€ 0,80`,
    ['V4469|Vuren balk 44x69|ml|2.40', 'K100|Kozijnanker|u|0.80'],
  ],
  'Polish, with row numbers that are no codes': [
    `Lp.;Nazwa towaru;J.m.;Ilość;Cena netto;Stawka VAT;Wartość brutto
    1.;Płyta OSB;m2;10;32,50 zł;23%;399,75 zł
    2.;Listwa przypodłogowa;mb;4;8,00 zł;23%;39,36 zł
    3.;Drzwi wewnętrzne;szt.;1;1 150,00 zł;23%;1 414,50 zł`,
    ['|Płyta OSB|m2|32.50', '|Listwa przypodłogowa|ml|8.00', '|Drzwi wewnętrzne|u|1150.00'],
  ],
  'Turkish, in capitals': [
    `SIRA NO;POZ NO;İŞİN ADI;ÖLÇÜ BİRİMİ;BİRİM FİYATI (TL)
    1;15.120.1001;Makine ile kazı;m³;48,75 TL
    2;15.275.1101;İç sıva;M2;1.210,00 TL`,
    ['15.120.1001|Makine ile kazı|m3|48.75', '15.275.1101|İç sıva|m2|1210.00'],
  ],
  'American, with material, labour and their total': [
    `Cost Code,Item,UOM,Material Cost,Labor Cost,Total
    09-250,"Drywall, 1/2""",SF,$0.65,$1.10,$1.75
    08-100,Steel door,EA,"$1,020.00",$180.00,"$1,200.00"`,
    ['09-250|Drywall, 1/2"|SF|1.75', '08-100|Steel door|u|1200.00'],
  ],
  'American, with three costs and a total': [
    `Item #,Description,Unit,Material,Labor,Equipment,Total Unit Cost
    310,Trench,LF,0.50,3.00,1.25,4.75
    320,Backfill,CY,12.00,4.00,2.00,18.00`,
    ['310|Trench|LF|4.75', '320|Backfill|CY|18.00'],
  ],
  'American, with whole dollars under "Material"': [
    `Line Number,Description,Unit,Material,Labor,Total
    3305,Footings,CY,345,610,955
    3310,Beams,CY,360,515,875`,
    ['3305|Footings|CY|955.00', '3310|Beams|CY|875.00'],
  ],
  'British, with last year beside this year': [
    `Product Code,Product,Per,Price 2026,Price 2027,% Change
    BR1,Facing brick,each,£0.82,£0.88,7.3%
    SA2,Sharp sand,tonne,£48.00,£51.00,6.3%`,
    ['BR1|Facing brick|u|0.88', 'SA2|Sharp sand|tonne|51.00'],
  ],
  'Swiss and Indian thousands': [
    `Nr.\tLeistung\tEinheit\tCHF
    211.1\tBaukran\tSt\t12'500.00
    211.2\tGerüst\tm2\tFr. 18.–
    211.3\tLift\tSt\t1,25,000/-`,
    ['211.1|Baukran|u|12500.00', '211.2|Gerüst|m2|18.00', '211.3|Lift|u|125000.00'],
  ],
  'Russian, with a row that numbers the columns': [
    `№ п/п;Артикул;Наименование;Ед. изм.;Цена, руб.
    1;2;3;4;5
    1;К-12;Кирпич рядовой;шт.;18,40
    2;Б-300;Бетон М300;куб. м;5 400 руб.`,
    ['К-12|Кирпич рядовой|u|18.40', 'Б-300|Бетон М300|m3|5400.00'],
  ],
  'Finnish, in words that we do not know': [
    `Tunnus;Nimike;Yksikkö;Määrä;Veroton;Yhteensä
    T-1;Kipsilevy;m2;10;4,50;45,00
    T-2;Jalkalista;m;20;2,10;42,00`,
    ['T-1|Kipsilevy|m2|4.50', 'T-2|Jalkalista|ml|2.10'],
  ],
  'Brazilian, that names the class of each item and the origin of its price': [
    `Descrição da classe;Descrição do tipo;Código;Descrição da composição;Unidade;Origem de preço;Custo total
    Pinturas;Interiores;5001;Selador em parede;M2;Coletado;3,15
    Pinturas;Interiores;5002;Látex em teto;M2;Atribuído;14,80`,
    ['5001|Selador em parede|m2|3.15', '5002|Látex em teto|m2|14.80'],
  ],
  'French, that numbers its prices and spells them out': [
    `N° de prix;Libellé;Unité;Prix en lettres;PU HT
    101;Déblais;m3;Douze euros;12,00
    102;Remblais;m3;Neuf euros;9,00`,
    ['101|Déblais|m3|12.00', '102|Remblais|m3|9.00'],
  ],
  'Indian, with a tax code and rate, and prices for many': [
    `Particulars,HSN Code,Unit,GST Rate,Basic Rate,Per
    Fly ash brick,6815,Nos,12,7000,1000 Nos
    River sand,2505,Cum,5,1200,Cum
    Wall plaster,9954,Sqm,18,1500,10 Sqm`,
    ['|Fly ash brick|1000 Nos|7000.00', '|River sand|m3|1200.00', '|Wall plaster|10 Sqm|1500.00'],
  ],
  'Indonesian, with the currency in a column of its own': [
    `No;Uraian;Satuan;Harga Satuan;
    1;Galian tanah;m3;Rp;85.000,00
    2;Plesteran;m2;Rp;62.500,00`,
    ['|Galian tanah|m3|85000.00', '|Plesteran|m2|62500.00'],
  ],
  Chinese: [
    `序号,项目编码,项目名称,计量单位,工程量,综合单价
    1,0101,平整场地,平方米,120.5,3
    2,0102,挖沟槽土方,m3,20.25,25`,
    ['0101|平整场地|m2|3.00', '0102|挖沟槽土方|m3|25.00'],
  ],
};

test.each(Object.entries(LISTS))('a list %s', async (_, [text, items]) => {
  const result = await preview(text, { keepUnits: true });
  expect(itemsOf(result)).toEqual(items);
  expect(reasonsOf(result.rejected)).toEqual([]);
  expect(result.decimalQuestion).toBeNull();
});
