import { itemsOf, preview, reasonsOf } from '@test/importing';

// Invented lists, each laid out in an awkward way. All are read without any choice.
const LISTS = {
  'with a price per box and another per square metre': [
    `Material,Per,Price per m2,Price
    Oak laminate,box,22.50,45.00`,
    ['|Oak laminate|box|45.00'],
  ],
  "with the list price before the customer's": [
    `Artikel;Bezeichnung;Einheit;Listenpreis;Rabatt;Ihr Preis
    1001;Kupferrohr;m;10,00;30;7,00`,
    ['1001|Kupferrohr|ml|7.00'],
  ],
  'of average bids': [
    `ITEM NO,DESCRIPTION,UNIT,TOTAL QUANTITY,TOTAL AMOUNT,WEIGHTED AVERAGE
    202-001,Removal of pipe,LF,200,"$3,100.00",$15.50`,
    ['202-001|Removal of pipe|LF|15.50'],
  ],
  'with a markup between cost and price': [
    `Description;Unit;Cost;Uplift;Price
    Wall tiling;m2;10;1,5;15
    Skirting;m;20;1,5;30`,
    ['|Wall tiling|m2|15.00', '|Skirting|ml|30.00'],
  ],
  'with a tax that we do not know, and a total': [
    `Description;Unit;Price;Moms;Total
    Wall tiling;m2;10;2,5;12,5
    Skirting;m;20;5;25`,
    ['|Wall tiling|m2|10.00', '|Skirting|ml|20.00'],
  ],
  'from a database': [
    `id,supplier_id,project_name,sku,name,unit,waste_rate,unit_cost
    7,S1,Tower,="0045",Wall tile,m2,0.05,12.50
    9,S2,Tower,"=""0046""",Tile trim,m,0.10,4.20`,
    ['0045|Wall tile|m2|12.50', '0046|Tile trim|ml|4.20'],
  ],
  'with a description in two columns, and all prices per 100': [
    `Artikel;Kurztext 1;Kurztext 2;ME;Preis/100
    D6;Dübel;6 mm;Stk;2,50
    D8;Dübel 8 mm;;Stk;3,10`,
    ['D6|Dübel 6 mm|100 Stk|2.50', 'D8|Dübel 8 mm|100 Stk|3.10'],
  ],
  'with "Price per" as the number of units': [
    `Omschrijving;Eenheid;Prijs per;Prijs
    Schroef;stuk;100;4,50
    Balk;m1;1;3,20`,
    ['|Schroef|100 stuk|4.50', '|Balk|ml|3.20'],
  ],
  'with "Price/Unit" as the price': [
    'Item,Unit,Price/Unit\nWall tile,m2,10',
    ['|Wall tile|m2|10.00'],
  ],
  'with other things said about its prices': [
    `Rate No,Description,Rate Unit,Price Year,Cost Factor,Delivery Charge,Base Cost
    101,Sharp sand,per m3,2026,1.05,25,48.50`,
    ['101|Sharp sand|m3|48.50'],
  ],
  'whose "Price" is an amount with a markup': [
    `Description,Qty,Unit,Unit Cost,Markup,Price
    Drywall,100,m2,1.25,20%,150.00
    Paint,200,m2,0.50,25%,125.00`,
    ['|Drywall|m2|1.25', '|Paint|m2|0.50'],
  ],
  'with one chapter priced per 100': [
    `Description,Unit,Price
    Facing brick,each,0.80
    Screws,Unit,Price per 100
    Wood screw,each,3.50`,
    ['|Facing brick|u|0.80', '|Wood screw|100 each|3.50'],
  ],
  'whose header is repeated in part, or in other words': [
    `Code,Description,Unit,Price 2026,Price 2027
    A1,Wall tile,m2,10,11
    Code,Description,,,
    A2,Tile trim,m,3,4
    Code,Description,Unit,Price 2026,Price 2027 (cont.)
    A3,Door,each,20,22`,
    ['A1|Wall tile|m2|11.00', 'A2|Tile trim|ml|4.00', 'A3|Door|u|22.00'],
  ],
  'with other things per something': [
    `Description,Unit,Note,Coverage per,Price
    Paint,5 l,tub,12,20
    Glue,each,white,5,8`,
    ['|Paint|5 l|20.00', '|Glue|u|8.00'],
  ],
  'beside the list that it replaces': [
    'Description,Unit,Price,Old description,Old unit,Old price\nWall tile,m2,12,Tile,m2,11',
    ['|Wall tile|m2|12.00'],
  ],
  'priced by the pack': [
    `Description,Unit,Pack Qty,Pack Price
    Screw,each,200,4.50
    Nails,box,500,9.00`,
    ['|Screw|200 each|4.50', '|Nails|box|9.00'],
  ],
  'in two tables side by side': [
    `Material,Unit,Price,,Labour,Unit,Rate
    Wall tile,m2,12.50,,Primer,m2,3.00
    Tile trim,m,4.20,,,,`,
    ['|Wall tile|m2|12.50', '|Tile trim|ml|4.20', '|Primer|m2|3.00'],
  ],
  'with a second table under other headers': [
    `Code,Description,Unit,Price,
    A1,Wall tile,m2,12.50,
    A2,Tile trim,m,4.20,
    Ref,Task,Per,Hours,Rate
    L1,Tiler,day,8,240.00`,
    ['A1|Wall tile|m2|12.50', 'A2|Tile trim|ml|4.20', 'L1|Tiler|day|240.00'],
  ],
  'without a header': [
    `1001,Material for patching,unit,12.50
    1005,Floor levelling,m2,9.00
    1010,Skirting,m,4.25`,
    ['1001|Material for patching|u|12.50', '1005|Floor levelling|m2|9.00', '1010|Skirting|ml|4.25'],
  ],
  'with a second table whose columns differ': [
    `Code,Description,Unit,Qty,Price
    A1,Wall tiling,m2,3,40.00

    Code,Description,Unit,Price,Qty
    B1,Skirting,m,7.25,12`,
    ['A1|Wall tiling|m2|40.00', 'B1|Skirting|ml|7.25'],
  ],
  'with details of the sender above': [
    `Name,Hill Supplies,Ref,Q-17
    Price list,Trade,Date,1 March
    Item,Unit,Rate
    Wall tiling,m2,40
    Skirting,m,7.25`,
    ['|Wall tiling|m2|40.00', '|Skirting|ml|7.25'],
  ],
  'with a header whose words are split over two rows': [
    `Item,,Unit of,Unit,Total
    No.,Description,Measure,Price,Price
    A1,Wall tiling,m2,40.00,80.00`,
    ['A1|Wall tiling|m2|40.00'],
  ],
  'with an empty price column beside the one in use': [
    `Ref,Description,Unit,Special price,Price
    A1,Wall tiling,m2,,40.00
    A2,Skirting,m,6.00,7.25
    A3,Door,u,,85.00`,
    ['A1|Wall tiling|m2|40.00', 'A2|Skirting|ml|7.25', 'A3|Door|u|85.00'],
  ],
};

test.each(Object.entries(LISTS))('a list %s', async (_, [text, items]) => {
  const result = await preview(text, { keepUnits: true });
  expect(itemsOf(result)).toEqual(items);
  expect(reasonsOf(result.rejected)).toEqual([]);
  expect(result.decimalQuestion).toBeNull();
});
