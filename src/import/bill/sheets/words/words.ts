import { TAX_WORDS, TOTAL_WORDS } from '../../../table/header-words';
import { Phrases, plainWords } from './phrases';

const MORE_TOTALS = `sous totaux, totaux, total général, titelsumme, zwischentotal, angebotssumme, endsumme, bruttosumme,
  gesamtpreis, nettobetrag, bruttobetrag, montant ht, montant h t, montant ttc, montant t t c, importe total,
  base imponible, presupuesto de ejecución, presupuesto base, importo totale, importo complessivo,
  imponibile, valor total, skupaj, celkem, tender sum, tender total, bid total, contract sum, net amount`;
/** "Sum" by itself is a total, but a "provisional sum" is none. */
const TOTALS = `${TOTAL_WORDS.replace(/\bsum,/, '')}, ${MORE_TOTALS}`;
const TO_SUMMARY = 'carried to, to summary, to collection, to general summary, to final summary';
const CHAPTERS = `bill, section, part, chapter, division, element, lot, chapitre, capítulo, cap, subcapítulo,
  capitolo, lote, lotto, titel, los, abschnitt, gewerk, kapitel, hoofdstuk, dział, раздел`;

export const TOTAL = new Phrases(TOTALS);
export const GOES_TO_SUMMARY = new Phrases(TO_SUMMARY);
export const GRAND_TOTAL =
  new Phrases(`grand, general, générale, generale, geral, complessivo, gesamtsumme,
  angebotssumme, endsumme, nettosumme, sveukupno, tender, bid, offer, contract, presupuesto, net, netto,
  ht, h t, excl, excluding, exclusive, ogółem, всего`);
/** A running total at the foot or the top of a page. */
export const CARRIED =
  new Phrases(`carried forward, brought forward, carry forward, c f, b f, übertrag, report,
  à reporter, suma y sigue, suma anterior, riporto, a riportare, a transportar, prijenos, donos`);
export const TAX = new Phrases(
  `${TAX_WORDS}, t v a, i v a, mehrwertsteuer, umsatzsteuer, igv, igic, hst`,
);
export const WITH_TAX = new Phrases('ttc, t t c, brutto, bruttosumme, bruttobetrag, ivato');
/** Tested without spaces, since such headings are often  S P A C E D  O U T. */
export const RECAP =
  /re[ck]apitul|summary|^collection|collection$|resumen|resumo|zusammenstellung|zusammenfassung|riepilogo/;
/** What a total's label holds besides the name of its section. */
export const AROUND_NAME = new Set(
  plainWords(
    `${MORE_TOTALS} ${TOTAL_WORDS} ${CHAPTERS} ${TO_SUMMARY} bez pdv a for of no nr n du del`,
  ).split(' '),
);
export const CHAPTER_WORD = new Phrases(CHAPTERS);
export const CONTINUED = / (?:cont|cont d|contd|continued|suite|fortsetzung|continuacion|segue)$/;
/** Says where the position above it is built. */
export const LOCATION = /^(?:lo[ck]a[lct]|ubica|einbauort|emplacement)\S* ?:/i;
export const NOTE =
  new Phrases(`note, notes, nb, n b, nota, notas, remarque, hinweis, anmerkung, vorbemerkung,
  vorbemerkungen, observación, observaciones, obs, napomena, uwaga, примечание`);

/** In place of a unit or a rate, these say that the row is not to be priced. */
export const NOT_PRICED =
  new Phrases(`pm, p m, pour mémoire, mémoire, inclus, incluse, compris, non compris, hors lot,
  sans objet, so, néant, incl, inc, included, excluded, by others, n a, not applicable, not used, nil, nic, note, info, incluido, incluso,
  compreso, incluído, enthalten, inkl, bauseits, entfällt, hinweis, text, uključeno`);
export const LUMP_SUM =
  new Phrases(`ls, l s, lump sum, lumpsum, sum, item, job, prov sum, provisional sum, p sum, ps,
  pc sum, forfait, ff, fft, forf, psch, pschl, pausch, pauschal, pauschale, pa, p a, partida alzada,
  gl, glb, global, a corpo, corpo, ac, vb, vg, verba, valor global, pauš, paušal, paušalno, ryczałt`);
export const RATE_ONLY =
  new Phrases(`rate only, ro, r o, qro, quote rate only, quote rate, nur e preis, nur ep, nur e p, nep, n ep, nur einheitspreis, prix unitaire seul,
  solo precio, solo prezzo`);
export const OPTIONAL =
  new Phrases(`option, options, optional, optionen, optionnel, optionnelle, en option, pse,
  prestations supplémentaires, prestation supplémentaire, bedarf, bedarfsposition, bedarfspositionen,
  bedarfspos, eventualposition, eventualpositionen, eventualpos, eventual, opcional, opcionales,
  opción, opcionais, opção, opzionale, opzionali, opzione, opzioni, opcija, opcionalno, rate only`);
export const ALTERNATIVE =
  new Phrases(`alternative, alternatives, alternate, alternates, add alternate, add alternates,
  additive alternate, additive alternates, deduct alternate, deductive alternate, bid alternate, bid alternates, alternativ,
  alternativposition, alternativpositionen, alternativpos, wahlposition, wahlpos, variante, variantes,
  alternativa, alternativas, in alternativa, alternativno`);
export const WITHOUT = new Phrases(
  'without, excl, excluding, hors, sans, ohne, sin, senza, sem, bez',
);
/** It repeats the total above it, in round figures or in words. */
export const RESTATED =
  new Phrases(`say, or say, rounded, rounded off, round off, in words, amount in words, arrondi, arrêté,
  gerundet, redondeo, arrotondato, arredondado, zaokruženo`);
/** Parts of a bill that often have only lump sums, on a sheet with no units or quantities. */
export const UNMEASURED_PART =
  new Phrases(`preliminaries, prelims, preliminary, general requirements, general conditions, general items,
  provisional sums, pc sums, allowances, installation de chantier, baustelleneinrichtung, estaleiro`);
export const PRIME_COST = new Phrases('prime cost, pc sum, p c sum, provisional sum, prov sum, ps');
/** Below a prime cost sum, these are a share of it alone. */
export const ON_PRIME_COST = new Phrases('profit, attendance');
export const OF_ITEM_ABOVE = new Phrases(
  'above item, item above, preceding item, on item, last item',
);
export const SURCHARGE =
  new Phrases(`contingency, contingencies, overhead, overheads, profit, attendance,
  preliminaries, fee, fees, imprévus, aléas, prorata, frais généraux, imprevistos, gastos generales,
  beneficio, costes indirectos, utilidad, zuschlag, unvorhergesehenes, imprevisti, spese generali, utile, bdi,
  nepredviđeni`);
/** A reduction for paying early. Below the tax it is a term of payment. */
const CASH_DISCOUNTS = 'skonto, escompte';
export const CASH_DISCOUNT = new Phrases(CASH_DISCOUNTS);
export const ADDS = new Phrases('add, plus, zuzüglich, más');
export const REDUCTION =
  new Phrases(`discount, rebate, remise, rabais, descuento, baja, nachlass, rabatt, abschlag,
  sconto, ribasso, desconto, popust, ${CASH_DISCOUNTS}`);
/** The last row of a position that runs over several says only how it is measured. */
export const HOW_MEASURED =
  new Phrases(`per, rate per, price per, measured, le m, le mètre, l unité, l ensemble,
  por m, por metro, por unidad, je, pro, abrechnung, al m, al metro, cadauno, obračun, paušalni obračun`);
export const BIDDERS =
  new Phrases(`bidder, tenderer, contractor, offered, offer, bid, entreprise, entrepreneur, ent,
  bieter, angebot, oferta, ofertado, ofertada, licitador, offerto, offerta, proposta, proposto, ponuditelja`);
export const KIND_HEADER =
  new Phrases(`type, kind, item type, status, art, positionsart, pos art, typ, tipo, nat,
  nature, option, vrsta`);

export const CLIENT_LABEL =
  new Phrases(`client, employer, owner, customer, maître d ouvrage, maîtrise d ouvrage,
  maître de l ouvrage, cliente, promotor, propiedad, bauherr, auftraggeber, committente, dono de obra,
  dono da obra, investitor, naručitelj`);
export const PROJECT_LABEL =
  new Phrases(`project, project name, job, contract, name of work, projet, affaire, opération,
  chantier, proyecto, obra, projekt, bauvorhaben, baumaßnahme, progetto, oggetto, lavori, projeto,
  empreitada, građevina`);
/** What every bill is called, which tells one from another no better than nothing. */
export const ANY_BILL =
  new Phrases(`bill of quantities, bills of quantities, boq, schedule of quantities, dpgf, dqe, dce,
  bpu, leistungsverzeichnis, lv, presupuesto, mediciones, computo metrico, mapa de quantidades, orçamento,
  troškovnik, for, at`);
