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
export const SYNONYMS = `
  remove removal strip demolish demolition break hack dismantle, install fit fix hang, excavate dig, machine mechanical
  paint emulsion decorate, plasterboard drywall gypsum, partition stud, skirting baseboard
  wc toilet, basin washbasin sink, tap mixer faucet, socket outlet receptacle, luminaire light lamp
  dispose disposal cart muck, rebar reinforcement, formwork shuttering, timber wood softwood
  downpipe downspout rainwater, waterproofing tanking, foundation footing, surplus spoil muck, hardcore subbase
  one 1 single, two 2 double twin, three 3, existing old, external outside exterior, internal interior
  abbrechen abbruch entfernen ausbauen demontieren ruckbau abschlagen, montieren einbauen setzen
  aushub ausheben, anstrich streichen beschichtung, gipskarton gk trockenbau, entsorgen abfahren
  bewehrung betonstahl, wc toilette klosett, waschtisch waschbecken, armatur mischer, leitung kabel rohr
  sockelleiste fussleiste, abdichtung dichtung, dammung isolierung, fassade aussenwand
  demolicion derribo picado levantado desmontaje retirada quitar, colocacion instalacion montaje
  solado pavimento suelo, alicatado azulejo, pladur yeso, tabique particion, enfoscado revoco
  inodoro vater wc, enchufe toma, hormigon concreto, grifo griferia monomando, escombro residuo
  pared paramento, baldosa ceramica azulejo gres, termo acumulador calentador, maquina mecanico
  depose demolition enlevement, pose installation, carrelage carreau gres, placo ba13 platre
  fouille terrassement, wc cuvette toilette, lavabo vasque, robinet mitigeur, gravats dechets deblais
  parpaing agglo bloc, mur maconnerie, toiture couverture
  demolizione rimozione smontaggio spicconatura togliere, posa installazione montaggio, tinteggiatura pittura
  calcestruzzo cls, tramezzo parete divisorio, piastrelle ceramica gres, wc vaso, macerie risulta
  tetto copertura, rinterro riempimento, massetto sottofondo, macchina meccanico, grondaia gronda
  demolicao remocao retirada tirar, assentamento instalacao aplicacao, betao concreto, reboco emboco
  pavimento piso chao, sanita vaso bacia, pintura tinta, entulho residuos, cofragem forma, torneira misturadora
  parede alvenaria divisoria, pladur cartonado acartonado, tela membrana manta, asfaltica betume
  caleira calha, duche chuveiro, betonilha contrapiso regularizacao, interior interno, exterior externo`;

/** German builds its words from these, so that "Altputz" and "Innenputz" share little else. */
export const COMPOUND_PARTS = `
  wand boden decke dach fassade fundament fenster treppe innen aussen putz estrich fliese beton mauer
  stein ziegel holz stahl gips dammung dichtung schalung gerust anstrich farbe tapete parkett pflaster
  aushub abbruch leiste rinne rohr leitung kabel dose schalter leuchte wanne dusch waschtisch
  waschbecken mischer heiz fuge schlitz platte schutt`;
