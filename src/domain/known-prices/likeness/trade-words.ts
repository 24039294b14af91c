/** Words that any description may have, in the app's six languages. */
export const FILLERS = `
  mm cm
  the of to in on and or with for at as by from all per be is an into including incl complete approx
  der die das den dem des und oder mit aus im an am auf fur von bis zu zum zur als ein eine einer inkl einschl ca
  de del la el los las en con para por al un una incluso incluido tipo
  le les du et ou avec pour sur au aux par une compris
  di da della delle dei degli il lo gli ed su compreso compresa
  do dos em com ao na no os ou incluindo inclusive`;

/** Groups of words that the trades use for one thing. Commas and line ends part the groups. */
export const SYNONYMS = [
  `remove removal strip demolish demolition break hack dismantle take, install fit fix hang lay erect
  excavate dig, machine mechanical, hand manual, dispose disposal cart muck, surplus spoil muck
  foundation footing, hardcore subbase, backfill fill, rebar reinforcement, mesh fabric, slab bed
  formwork shuttering, timber wood softwood, steel metal, upvc pvc plastic, chipboard particle
  paint emulsion decorate, varnish lacquer seal, wallpaper paper, plasterboard drywall gypsum
  partition stud, render stucco, skirting baseboard, architrave casing, coving cornice
  insulation wool quilt pir celotex kingspan, loft attic roof, epdm rubber, felt bitumen
  waterproofing tanking, dpm dpc damp, downpipe downspout rainwater, velux rooflight skylight
  patio paving flags slabs, kerb curb edging, manhole chamber, drain sewer, turf lawn grass
  wc toilet, basin washbasin sink, tap mixer faucet, pipe tube pipework, cylinder tank heater
  socket outlet receptacle, luminaire light lamp, downlight spotlight recessed, alarm detector
  fan extractor ventilation, worktop countertop, cabinet cupboard unit, handrail balustrade railing
  ironmongery hardware handle, sealant silicone mastic, skip dumpster container, replace renew
  one 1 single, two 2 double twin, three 3, existing old, external outside exterior, internal interior`,

  `abbrechen abbruch entfernen ausbauen demontieren demontage ruckbau abschlagen aufnehmen abreissen
  montieren einbauen setzen, aushub ausheben, mutterboden oberboden humus, entsorgen abfahren
  schotter kies mineralgemisch, bodenplatte sohlplatte, bewehrung betonstahl, ks kalksandstein
  porenbeton ytong gasbeton, anstrich streichen beschichtung lackieren, grundierung tiefgrund
  gipskarton gk trockenbau rigips, abgehangt unterdecke, ausgleich nivellier spachtel
  abdichtung dichtung, dammung isolierung, wdvs verbundsystem, dampfsperre dampfbremse folie
  fassade aussenwand, sockelleiste fussleiste, gelander brustung handlauf, rollladen jalousie
  wc toilette klosett, waschtisch waschbecken, armatur mischer batterie, dusche brause
  leitung kabel rohr, leuchte lampe spot downlight, fi fehlerstrom, container mulde`,

  `demolicion derribo picado picar levantado desmontaje retirada quitar tirar arranque
  colocacion instalacion montaje poner, maquina mecanico, mano manual, escombro residuo
  hormigon concreto, zapata cimentacion, mallazo malla, ferralla acero armadura, hierro acero metalico
  solado pavimento suelo, alicatado azulejo, baldosa ceramica azulejo gres, tarima parquet laminado
  pladur yeso, tabique particion, pared paramento muro, enfoscado revoco, escayola yeso
  tela lamina membrana, asfaltica betun bituminosa, tejado cubierta, fachada exterior
  rodapie zocalo, vierteaguas alfeizar, barandilla pasamanos, valla cerramiento vallado
  inodoro vater wc, grifo griferia monomando, termo acumulador calentador, tubo tuberia
  desague evacuacion saneamiento, enchufe toma, foco luminaria downlight, cristal vidrio`,

  `depose demolition enlevement casser piquage arrachage, pose installation, fouille terrassement tranchee
  gravats dechets deblais terres, evacuation decharge transport, fondation semelle, dalle dallage
  parpaing agglo bloc, mur maconnerie paroi, crepi enduit ravalement, ragreage autonivelant lissage
  carrelage carreau gres faience, placo ba13 platre, toiture couverture toit, isolation laine isolant
  stratifie parquet, lino pvc vinyle, vitrification vernis, cloture grillage, rambarde garde
  wc cuvette toilette, lavabo vasque, robinet mitigeur, cumulus ballon chauffe, bac receveur
  tube tuyau canalisation, vmc ventilation, spot luminaire, radiateur convecteur`,

  `demolizione rimozione smontaggio spicconatura togliere abbattimento, posa installazione montaggio
  macchina meccanico, rinterro riempimento, macerie risulta, calcestruzzo cls conglomerato
  ferro acciaio, tramezzo parete divisorio, muro muratura, mattoni laterizio forati
  piastrelle ceramica gres, massetto sottofondo, parquet legno, battiscopa zoccolino
  tinteggiatura pittura verniciatura, cartongesso gesso, isolamento coibentazione cappotto
  tetto copertura, guaina membrana impermeabilizzazione, grondaia gronda, pluviale discendente
  ringhiera parapetto, autobloccanti masselli, finestra infisso serramento, tapparella avvolgibile
  wc vaso, rubinetto miscelatore, tubo tubazione, termosifone radiatore, scaldabagno boiler`,

  `demolicao demolir remocao retirada tirar picar, assentamento instalacao aplicacao montar
  maquina mecanica, entulho residuos, betao concreto, sapata fundacao, cofragem forma, ferro aco
  parede alvenaria divisoria, reboco emboco argamassa, chapisco salpico, estuque gesso
  pladur cartonado acartonado drywall, teto forro, pintura tinta, fachada exterior externo
  pavimento piso chao, azulejo ceramica mosaico ladrilho, soalho taco parquet
  betonilha contrapiso regularizacao, telhado cobertura, tela membrana manta, asfaltica betume
  caleira calha, capoto etics, janela caixilharia esquadria, estore persiana, guarda corrimao
  sanita vaso bacia, torneira misturadora, duche chuveiro, tubo tubagem tubulacao, visita inspecao
  interior interno`,
].join('\n');

/** German builds its words from these, so that "Altputz" and "Innenputz" share little else. */
export const COMPOUND_PARTS = `
  wand boden decke dach fassade fundament fenster treppe innen aussen putz estrich fliese beton mauer
  stein ziegel holz stahl gips dammung dichtung schalung gerust anstrich farbe tapete parkett pflaster
  aushub abbruch leiste rinne rohr leitung kabel dose schalter leuchte wanne dusch waschtisch
  waschbecken mischer heiz fuge schlitz platte schutt tur zarge glas gelander folie spachtel`;
