/**
 * What the trade calls its columns, in English, Spanish, French, German, Italian, Portuguese, Dutch,
 * Polish, Russian and Turkish, and the main ones of some others. A star stands for the rest of a compound word.
 * When a header holds words of several meanings, the meaning listed first wins: "unit price" is a
 * price, "total price" an amount and "price date" neither.
 */
export const HEADER_WORDS = {
  currency: `currency, curr, cur, ccy, moneda, divisa, devise, währung, valuta, moeda, waluta, валюта, para birimi,
    döviz`,
  taxRate: `vat rate, tax rate, gst rate, taux tva, taux de tva, tipo iva, tipo de iva, aliquota,
    aliquota iva, taxa iva, taxa de iva, steuersatz, mwst satz, ust satz, btw tarief, stawka vat,
    ставка ндс, kdv oranı`,
  discountGroup: `discount group, discount code, discount class, disc group, disc code, price group,
    rabattgruppe, rabattschlüssel, preisgruppe, groupe de remise, groupe remise, famille de remise,
    famille remise, code remise, grupo de descuento, grupo descuento, grupo dto, gruppo sconto,
    gruppo di sconto, classe sconto, grupo de desconto, kortingsgroep, kortingscode, grupa rabatowa`,
  parentText: `parent text, parent description, texto superior, texte parent, obertext, testo principale,
    texto principal`,
  makerCode: `mpn, herstellernummer, herstellernr, herstellerartikelnummer, herstellerartikelnr,
    werksnummer, fabrikantcode`,
  unrelated: `date, fecha, datum, data, дата, tarih, url, link, image, photo, foto, imagen, bild,
    vat amount, tax amount, tax code, vat code, code tva, codice iva, código iva, btw code, mwst code,
    parent, hs code, change, increase, difference, variación, supplier name, brand name,
    manufacturer name, coverage rate, weight unit, price list, cost centre, cost center, kostengruppe, price code,
    waste rate, wastage rate, exchange rate, production rate, productivity rate, output rate,
    consumption rate, markup rate, margin rate, overhead rate, valor iva, valor del iva, hsn, hsn code,
    sac code, supplier id, vendor id, project id, project code, project name, vendor name,
    origem, en lettres, zip code, postal code, region code, country code, delivery charge, delivery cost,
    shipping cost, freight cost, transport cost, thousands, ribu, тыс, en letra, in words, in lettere, por extenso,
    con letra, en letras, toutes lettres, in worten, slovima`,
  cents: 'cents, cts, pence, paise, ps, centavos, centimes',
  /** The number of units that the price is for, as in "12.50 per 100". */
  priceBasis: `price basis, price quantity, preiseinheit, preisbasis, preismenge, pe,
    prijseenheid, unité de prix, unidad de precio`,
  amount: `total, totals, totale, totaal, subtotal, amount, extended, extension, ext, sum, importe, parcial,
    monto, montant, gesamt, *gesamtpreis, gesamtbetrag, betrag, summe, gp, importo, bedrag, totaalprijs,
    wartość, razem, сумма, всего, итого, tutar, tutarı, toplam, celkem, összesen, ukupno, ukupna, iznos, valoare, jumlah harga,
    thành tiền, *合价, *金额, *金額, الإجمالي`,
  cost: `cost, costs, unitcost, purchase, buy, buying, coste, costo, compra, coût, achat, revient,
    déboursé, ek, *kosten, einkauf, einkaufspreis, ekpreis, selbstkostenpreis, acquisto, custo, inkoop,
    inkoopprijs, kostprijs, koszt, zakupu, себестоимость, закупка, закупочная, maliyet, alış`,
  price: `price, prices, discount price, unitprice, rate, rates, rrp, srp, msrp, mrp, sell, selling, retail, charge, precio, precios,
    pvp, tarifa, venta, vr, vlr, valor, p u, pu, p unit, puht, pv, pvht, prix, tarif, vente, *preis, *preise,
    ep, vk, uvp, prezzo, prezzi, listino, preço, preços, venda, *prijs, tarief, cena, stawka, цена, цены,
    стоимость, расценка, тариф, ціна, fiyat, fiyatı, *pris, hinta, cijena, preț, ár, egységár, τιμή, harga,
    díj, đơn giá, *单价, *単価, *價格, *价格, *価格, *단가, سعر, السعر, ราคา*`,
  /** The quantity from which a price holds. */
  minQuantity: `min qty, minimum qty, min quantity, minimum quantity, moq, from, break, ab, abmenge,
    staffel, staffelmenge, mindestmenge, cantidad mínima, desde, a partir de, quantité minimum,
    quantité minimale, qté min, qté mini, quantità minima, quantidade mínima, vanaf, od ilości`,
  discount: `discount, discounts, discount rate, disc, off, descuento, dto, dcto, bonif, bonificación, remise, rabais,
    *rabatt, rabattsatz, rab, *nachlass, sconto, sconti, sc, desconto, *korting, rabat, upust, скидка, знижка,
    iskonto, indirim, sleva, zľava, popust, kedvezmény, reducere, alennus, έκπτωση, diskon`,
  /** What a list price is multiplied by, as American suppliers state a discount. */
  multiplier: `multiplier, mult, net factor, multiplicador, multiplicateur, multiplikator, nettofaktor,
    rabattfaktor`,
  tax: 'vat, tax, taxes, gst, hst, iva, tva, mwst, ust, btw, ндс, kdv, dph, pdv, mva, moms',
  detail: `margin, markup, profit, waste, wastage, merma, verschnitt, marża, ricarico, margem, aufschlag,
    margen, marge, weight, peso, poids,
    gewicht, waga, вес, ağırlık, length, width, height, thickness, size, colour, color, stock, bestand,
    остаток, brand, marca, marque, factor, faktor, consumption, rendimiento, year, page`,
  remark:
    'note, notes, remarks, comment, comments, notas, observaciones, bemerkung, uwagi, примечание',
  packSize: `pack, packsize, pack size, package size, pack qty, pack quantity, qty per pack, units per pack,
    box qty, envase, tamaño del envase, tamaño de envase, tamaño del paquete, unidades por envase,
    conditionnement, colisage, ve, vpe, gebinde, gebindegröße, packungsgröße, packungsinhalt,
    verpackungseinheit, confezione, quantità per confezione, embalagem, tamanho da embalagem,
    quantidade por embalagem, verpakking, opakowanie, упаковка, фасовка, ambalaj`,
  quantity: `qty, quantity, quantities, no off, count, cant, cantidad, medición, metrado, qté, qte, quantité, *menge,
    quantités, qtés, cantidades, mediciones, quantidades, količine, mengen, ausmass,
    massen, anzahl, quantità, qtà, q tà, quantidade, qtd, qtde, quant, aantal, hoeveelheid, ilość,
    obmiar, количество, кол во, кол, объем, miktar, miktarı, volume, volumen, množství,
    menny, mennyiség, cantitate, količina, kol, ποσότητα, antal, määrä, khối lượng, số lượng, *数量, 工程量,
    수량, الكمية`,
  category: `category, group, section, chapter, family, trade, class, division, categoría, familia, grupo,
    capítulo, rubro, sección, catégorie, famille, groupe, chapitre, lot, rubrique, kategorie, *gruppe, gewerk,
    famiglia, gruppo, capitolo, categorie, *groep, hoofdstuk, kategoria, grupa, dział, категория, группа,
    раздел, kategori, grup, grubu`,
  code: `code, codes, itemcode, cost code, sku, ref, reference, id, part, item no, item #, product #, item number, item nr,
    product no, product number, article no, article number, stock code, stock no, cat no, código, cod,
    clave, referencia, n article, artikelnummer, artikelnr, artnr, art nr, artikel nr, bestellnummer,
    bestell nr, materialnummer, *code, codice, tariffa, kod, kodu, indeks, symbol, nr katalogowy, код,
    артикул, шифр, poz no, varenr, varenummer,
    podstawa, обоснование, simbol, kode, tételszám, κωδικός, mã, *编码, *コード`,
  barcode:
    'barcode, bar code, ean, ean code, code ean, gtin, upc, código de barras, code barre, code barres, codice a barre, штрихкод',
  unit: `unit, units, uom, u m, um, u o m, measure, unidad, unidades, ud, uds, und, unid, un, u, medida, unité,
    *einheit, einheiten, einh, me, eh, unità, misura, udm, unidade, eenheid, eenh, jednostka, jedn, jm, j m,
    mj, mjere, mjera, jedinica, ед, изм, единица, birim, birimi, enhet, enhed, jednotka, satuan,
    egység, μονάδα, đơn vị, đvt, *单位, 単位, 단위, الوحدة, หน่วย`,
  description: `description, descriptions, title, desc, descr, name, designation, particulars, details, text,
    specification, descripción, concepto, denominación, nombre, detalle, resumen, libellé, intitulé, nom,
    extended description, descriptif, *bezeichnung, *beschreibung, *text, benennung, descrizione, denominazione, nome,
    descrição, designação, discriminação, *omschrijving, naam, opis, nazwa, wyszczególnienie,
    наименование, название, описание, номенклатура, найменування, açıklama, tanım, tanımı, adı, cinsi,
    název, popis, benämning, beskrivelse, denumire, uraian, megnevezés, nama, περιγραφή, tên,
    tên vật liệu, tên vật tư, *名称, 品名, 품명, الوصف, البيان, รายการ`,
  /** Often no more than the row's number. */
  position: `no, nr, n, num, number, #, pos, position, sl, sr, oz, número, nro, nummer, lp, l p, п п, номер,
    poz, r br, rb, redni broj, stavka, sıra, stt, 序号`,
  /** Heads a description in one list and a code in the next. */
  item: `item, items, product, article, material, materials, service, services, work, task, artículo,
    producto, partida, labor, labour, equipment, mano de obra, materiales, equipo, main d oeuvre, matériaux, lohn, manodopera, materiali, mão de obra, servicio, actividad, produit, prestation, ouvrage, artikel, produkt, leistung,
    articolo, prodotto, voce, lavorazione, artigo, produto, serviço, insumo, towar, usługa, товар, материал,
    работа, работы, услуга, ürün, malzeme`,
  /** Marks the price that a builder pays, as against the public or the list price. */
  paid: `your, ihr, votre, trade, wholesale, ddp, dap, exw, fob, cif, discounted, after discount,
    discount price, con descuento, con dto, remisé, après remise, nach rabatt, scontato, com desconto, na korting,
    po rabacie, со скидкой`,
  /** Marks the price that a discount is taken from. */
  listed: `list, listen*, de tabela, listino, lista, catalogue, catalog, catálogo, catalogus*, katalog*,
    before discount, sin descuento, avant remise, vor rabatt, sem desconto`,
  net: `net, nett, ex, excl, excluding, exgst, without, before, neto, sin, s iva, ht, hors, netto*,
    ohne, zzgl, escl, esclusa, sem, líquido, bez, без, hariç`,
  gross: `gross, inc, incl, including, incgst, with, bruto*, con, c iva, incluido, ttc, brut, brutto*, inkl, mit, lordo, ivato, inclusa, com, с ндс, dahil`,
  /** Marks the price of one unit, among several prices. */
  single:
    'each, per, unitario, unitaire, unitário, einzel*, einheits*, eenheids*, jednostkowa, jedinična',
  /** Marks a price that no longer holds. */
  former: 'old, previous, was, anterior, ancien, alt, alter, vecchio, oude, stara, старая, eski',
  /** Marks a price that is seldom the one paid. */
  nominal: 'rrp, srp, msrp, mrp, uvp, min, minimum, max, maximum, low, high, mínimo, máximo',
  /** Beside the word for a price, these head something said about it. */
  about: 'year, index, factor, level, type, source, status, trend, tipo, fuente, índice, faktor',
  /** Beside the word for a code, these make it the maker's. */
  maker: `manufacturer, manufacturers, mfr, mfg, maker, makers, hersteller, fabricant, fabricante,
    produttore, fabrikant, producenta, производителя, üretici`,
  /** These two tell a short description from a long one. */
  short: 'short, kurz*, corta, breve, court, courte, curta, korte, krótki, краткое',
  long: `long, full, detailed, extended description, specification, lang*, larga, detallada, completa,
    longue, détaillée, descriptif, estesa, longa, detalhada, uitgebreide, pełny, полное`,
  time: 'hours, hrs, hour, hourly, minutes, *zeit, stunden, horas, heures, temps, ore, uren',
  /** These three mark the parts of a price. */
  plant: `equipment, equip, plant, subcontract, subcontractor, other, gerät*, sonstiges, maquinaria,
    equipo, matériel, noli, attrezzature, equipamento, materieel, sprzęt`,
  supply: `material, materials, mat, supply, materiales, suministro, matériaux, fourniture, materiali,
    fornitura, materiaal, materiał, материал, материалы, материалов, malzeme, anyag`,
  labour: `labor, labour, lab, m o, install, installation, fixing, mano de obra, main d oeuvre, pose, lohn*, montage,
    manodopera, posa, mão de obra, arbeid, robocizna, работ, работа, работы, монтаж, işçilik, montaj, díj`,
  /** Words that change nothing. */
  filler:
    'of, the, s, in, de, des, du, del, por, par, pro, je, di, da, do, za, за, eur, euro, usd, gbp, chf, pln, руб, rs, shs',
} as const;

export type Meaning = keyof typeof HEADER_WORDS;

/** How the label of a total begins. */
export const TOTAL_WORDS = `total, totals, subtotal, sub total, grand total, sum, carried forward,
  brought forward, suma, totales, sous total, montant total, summe, zwischensumme, gesamt, gesamtsumme,
  gesamtbetrag, nettosumme, übertrag, totale, subtotale, sommano, soma, totaal, subtotaal, razem, ogółem,
  итого, всего, toplam, ara toplam, genel toplam, ukupno, sveukupno`;

/** How the label of the tax on a total begins. */
export const TAX_WORDS = 'vat, tax, gst, iva, tva, mwst, ust, btw, ндс, kdv, pdv';
