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
  one 1 single, two 2 double twin, three 3, existing old, external outside exterior, internal interior
  scaffold scaffolding staging access, hoarding fence fencing enclosure, hut cabin office accommodation
  welfare canteen sanitary, portaloo toilet chemical, hire rental provide, crane hoist lifting
  prelims preliminaries mobilisation establishment, clean cleaning wash sparkle, protect protection sheeting
  labourer operative unskilled, daywork hourly, digger excavator, dumper tipper lorry, pump dewater
  prop acrow shore shoring support, underpin underpinning, pile piling bored, core drill hole
  rsj beam joist girder ub, post column stanchion uc, lintel catnic, padstone bearing, anchor bolt fixing
  galv galvanised zinc, purlin rail, cladding siding weatherboard sheeting, deck decking, truss rafter
  ply plywood osb sheathing, batten lath, stair staircase flight, step tread, frame lining
  flashing leadwork apron soaker, fascia soffit barge, ridge hip, chimney stack flue, slate tile
  repoint pointing joint, brick brickwork masonry, block blockwork, coping capping, sill cill
  glass glazing glazed pane, mirror silvered, bifold folding, shutter roller, blind shade, gate barrier
  lock latch cylinder, closer overhead, skim plaster, dab adhesive, latex levelling smoothing
  lino linoleum vinyl lvt, carpet underlay, resin epoxy, sand abrade, prime primer mist, stain oil
  tarmac asphalt macadam bituminous, plane planing mill, lining marking thermoplastic, mot granular
  terram geotextile membrane, gravel shingle aggregate, gully gulley grating, aco channel
  soakaway infiltration crate, septic treatment, duct conduit, bollard post, sign signage
  topsoil loam soil, seed sow, hedge shrub plant, fell tree, stump grub root, mulch bark
  clear clearance vegetation, level grade trim, compact roll consolidate, irrigation sprinkler watering
  boiler combi, rad radiator emitter, ufh underfloor, trv thermostatic, stat thermostat controller
  ashp heatpump, aircon conditioning split, mvhr recovery, ductwork ducting, grille diffuser vent
  lagging insulation, stopcock valve isolating, flush cleanse, shower enclosure, bath tub
  fuseboard consumer distribution board, mcb rcbo rcd breaker, cable wiring conductor, trunking tray
  earth bonding, pv solar photovoltaic, panel module, ev charger charging, battery storage
  data network cat6 rj45, cctv camera surveillance, intercom entry doorbell, aerial antenna tv
  test commission certificate inspection, extinguisher fire, intumescent fireproofing firestop
  acoustic soundproofing sound, asbestos acm, lift elevator, repair patch mend, hatch trap`,

  `abbrechen abbruch entfernen ausbauen demontieren demontage ruckbau abschlagen aufnehmen abreissen
  montieren einbauen setzen, aushub ausheben, mutterboden oberboden humus, entsorgen abfahren
  schotter kies mineralgemisch, bodenplatte sohlplatte, bewehrung betonstahl, ks kalksandstein
  porenbeton ytong gasbeton, anstrich streichen beschichtung lackieren, grundierung tiefgrund
  gipskarton gk trockenbau rigips, abgehangt unterdecke, ausgleich nivellier spachtel
  abdichtung dichtung, dammung isolierung, wdvs verbundsystem, dampfsperre dampfbremse folie
  fassade aussenwand, sockelleiste fussleiste, gelander brustung handlauf, rollladen jalousie
  wc toilette klosett, waschtisch waschbecken, armatur mischer batterie, dusche brause
  leitung kabel rohr, leuchte lampe spot downlight, fi fehlerstrom, container mulde
  gerust rustung, bauzaun absperrung schutzzaun, dixi toilette, miete vorhalten vorhaltung, kran hebezeug
  baustrom stromanschluss, reinigung saubern putzen, abdecken schutz abkleben, helfer hilfsarbeiter
  geselle facharbeiter monteur, regie stundenlohn, bagger maschine, pumpe wasserhaltung, verbau abstutzung
  kernbohrung bohren durchbruch, schlitz stemmen frasen, trager profilstahl ipe hea heb, stutze pfosten pfeiler
  sturz uberdeckung, ringanker ringbalken, dubel anker, verzinkt zink, trapezblech profilblech
  sparren dachstuhl bauholz kvh abbund, latte lattung, osb spanplatte holzwerkstoff, schalung bretter
  dachziegel pfanne dachstein eindeckung, schweissbahn bitumen dachpappe, unterspannbahn unterdeckbahn
  blech verwahrung abdeckung, fallrohr regenrohr, kamin schornstein abgas, velux dachflachenfenster
  klinker verblender vormauer, fensterbank sohlbank, glas verglasung scheibe, raffstore markise sonnenschutz
  tor sektionaltor, drucker beschlag griff, schloss zylinder, stufe treppe, tapete raufaser vlies
  vinyl designbelag pvc, teppich textil, linoleum lino, epoxid kunstharz, schleifen abschliff, olen versiegeln
  silikon elastisch dauerelastisch, asphalt bitumen schwarzdecke, frostschutz tragschicht schotter
  bord randstein kantenstein einfassung, vlies geotextil, gully ablauf einlauf, drainage dran sicker
  schacht revision kontrollschacht, zisterne regenspeicher, rigole versickerung, zaun einfriedung
  rasen ansaat saen, hecke strauch geholz pflanze, fallen roden baum, planum planieren, verdichten rutteln
  verfullen hinterfullen auffullen, therme kessel brennwert, heizkorper radiator, fbh fussbodenheizung flachenheizung
  boiler speicher warmwasser, klima split kuhl, lufter ventilator luftung, ventil hahn absperr
  verteiler sicherungskasten unterverteilung, sicherung automat leitungsschutz, nym mantelleitung kabel
  erdung erder potentialausgleich, pv photovoltaik solar, wallbox ladestation, akku batterie speicher
  lan netzwerk daten rj45, klingel sprechanlage, melder warnmelder, prufung messung abnahme
  brandschutz schott feuer, schallschutz akustik, aufzug lift, ausbessern reparatur instandsetzen sanieren`,

  `demolicion derribo picado picar levantado desmontaje retirada quitar tirar arranque
  colocacion instalacion montaje poner, maquina mecanico, mano manual, escombro residuo
  hormigon concreto, zapata cimentacion, mallazo malla, ferralla acero armadura, hierro acero metalico
  solado pavimento suelo, alicatado azulejo, baldosa ceramica azulejo gres, tarima parquet laminado
  pladur yeso, tabique particion, pared paramento muro, enfoscado revoco, escayola yeso
  tela lamina membrana, asfaltica betun bituminosa, tejado cubierta, fachada exterior
  rodapie zocalo, vierteaguas alfeizar, barandilla pasamanos, valla cerramiento vallado
  inodoro vater wc, grifo griferia monomando, termo acumulador calentador, tubo tuberia
  desague evacuacion saneamiento, enchufe toma, foco luminaria downlight, cristal vidrio
  andamio andamiaje, caseta modulo vestuario, contenedor cuba, grua elevacion, limpieza lavado
  peon ayudante, oficial operario, retro excavadora, achique bombeo, puntal apeo apuntalamiento
  zanja excavacion vaciado, desbroce despeje, relleno terraplen, zahorra grava encachado, pilote micropilote
  taladro perforacion, roza regata, viga perfil jacena, pilar soporte poste, dintel cargadero
  forjado losa, chapa panel, teja cobertura, claraboya lucernario velux, chimenea conducto, albardilla coronacion
  aislamiento aislante lana poliestireno, sate exterior, gotele temple, esmalte lacado barniz
  acuchillado lijado pulido, moqueta textil, vinilo pvc linoleo, resina epoxi, recrecido nivelacion mortero
  peldano escalon escalera, persiana enrollable, toldo lona, reja cerrajeria, cancela porton puerta
  cerradura bombin, manilla herraje, mampara cerramiento, encimera mesada, armario mueble
  asfalto aglomerado bituminosa, adoquin pavimento, bordillo encintado, geotextil fieltro, dren drenaje
  arqueta pozo registro, sumidero imbornal rejilla, cesped tepe siembra, seto arbusto planta, tala arbol, riego goteo aspersor
  caldera calefaccion, radiador emisor, aerotermia bomba, split acondicionado climatizacion, extractor ventilador
  llave valvula, fregadero pila, cuadro proteccion, cable conductor linea, tierra pica, placa panel modulo
  solar fotovoltaico, cargador recarga, red datos rj45, portero videoportero interfono, alarma detector
  extintor incendio, amianto uralita fibrocemento, ascensor elevador, reparacion arreglo, sellado silicona`,

  `depose demolition enlevement casser piquage arrachage, pose installation, fouille terrassement tranchee
  gravats dechets deblais terres, evacuation decharge transport, fondation semelle, dalle dallage
  parpaing agglo bloc, mur maconnerie paroi, crepi enduit ravalement, ragreage autonivelant lissage
  carrelage carreau gres faience, placo ba13 platre, toiture couverture toit, isolation laine isolant
  stratifie parquet, lino pvc vinyle, vitrification vernis, cloture grillage, rambarde garde
  wc cuvette toilette, lavabo vasque, robinet mitigeur, cumulus ballon chauffe, bac receveur
  tube tuyau canalisation, vmc ventilation, spot luminaire, radiateur convecteur
  echafaudage echafaud, bungalow cantonnement baraque, benne conteneur, grue levage, nettoyage lavage
  manoeuvre ouvrier compagnon, pelle engin mecanique, etai etaiement, decapage vegetale, remblai remblaiement
  herisson grave concasse gravier, pieu micropieu, carottage percement forage, saignee rainure
  ipn poutre poutrelle profile, poteau pilier, ferraillage armature acier treillis, chape forme
  charpente fermette chevron, liteau latte volige, osb panneau contreplaque, bardage vetage clin, bac tole
  tuile ardoise, solin abergement, gouttiere cheneau, velux chassis lanterneau, cheminee conduit souche
  etancheite membrane bitume epdm, ite exterieure, doublage contre, cloison separation, couvertine chaperon
  peinture laque lasure, papier toile revetement, moquette textile, resine epoxy, poncage rabotage
  marche escalier, volet fermeture, store occultation, vitre vitrage verre, portail portillon, serrure cylindre
  placard rangement, enrobe bitume goudron, pave pavage, bordure caniveau, bidim geotextile, drain drainage
  regard tabouret, avaloir grille siphon, fosse assainissement, gazon pelouse engazonnement, haie arbuste plantation
  abattage arbre dessouchage, arrosage irrigation, chaudiere generateur, pac pompe, clim climatisation split
  vanne arret, evier plonge, tableau coffret, disjoncteur protection, cable fil conducteur, gaine fourreau
  terre piquet, panneau module, solaire photovoltaique, borne recharge, rj45 reseau informatique
  interphone visiophone portier, alarme detecteur daaf, extincteur incendie, amiante desamiantage
  ascenseur elevateur, reparation reprise refection, joint mastic silicone`,

  `demolizione rimozione smontaggio spicconatura togliere abbattimento, posa installazione montaggio
  macchina meccanico, rinterro riempimento, macerie risulta, calcestruzzo cls conglomerato
  ferro acciaio, tramezzo parete divisorio, muro muratura, mattoni laterizio forati
  piastrelle ceramica gres, massetto sottofondo, parquet legno, battiscopa zoccolino
  tinteggiatura pittura verniciatura, cartongesso gesso, isolamento coibentazione cappotto
  tetto copertura, guaina membrana impermeabilizzazione, grondaia gronda, pluviale discendente
  ringhiera parapetto, autobloccanti masselli, finestra infisso serramento, tapparella avvolgibile
  wc vaso, rubinetto miscelatore, tubo tubazione, termosifone radiatore, scaldabagno boiler
  ponteggio impalcatura trabattello, baracca box prefabbricato, cassone container, gru sollevamento
  pulizia lavaggio, manovale operaio, escavatore mezzo, puntello puntellazione, scavo sbancamento scotico
  ghiaia vespaio misto stabilizzato, palo micropalo, carotaggio foro perforazione, traccia scanalatura
  putrella trave profilato, pilastro colonna, architrave piattabanda, cassero cassaforma, soletta solaio platea
  tegola coppo manto, lamiera pannello, scossalina lattoneria, lucernario velux, camino canna comignolo
  intonaco rasatura arriccio, controsoffitto soffitto, smalto vernice, parati tappezzeria, levigatura lamatura
  moquette tessile, pvc vinilico linoleum, resina epossidico, gradino scala, davanzale soglia
  persiana scuro, tenda oscurante, vetro vetrata cristallo, cancello portone, inferriata grata, recinzione rete
  serratura cilindro, asfalto bituminoso, cordolo cordonata, tnt geotessile, dreno drenaggio
  pozzetto chiusino, caditoia griglia, fossa imhoff, prato erboso semina, siepe arbusto pianta, albero abbattimento
  caldaia generatore, radiante pavimento, condizionatore climatizzatore split, aspiratore ventilazione
  valvola saracinesca, lavandino lavabo lavello, quadro centralino, salvavita differenziale, cavo conduttore linea
  faretto lampada plafoniera apparecchio, terra dispersore, pannello modulo, solare fotovoltaico, colonnina wallbox ricarica
  dati rete rj45, citofono videocitofono, allarme rilevatore antifurto, estintore antincendio, amianto eternit
  ascensore elevatore, riparazione ripristino, sigillatura silicone`,

  `demolicao demolir remocao retirada tirar picar, assentamento instalacao aplicacao montar
  maquina mecanica, entulho residuos, betao concreto, sapata fundacao, cofragem forma, ferro aco
  parede alvenaria divisoria, reboco emboco argamassa, chapisco salpico, estuque gesso
  pladur cartonado acartonado drywall, teto forro, pintura tinta, fachada exterior externo
  pavimento piso chao, azulejo ceramica mosaico ladrilho, soalho taco parquet
  betonilha contrapiso regularizacao, telhado cobertura, tela membrana manta, asfaltica betume
  caleira calha, capoto etics, janela caixilharia esquadria, estore persiana, guarda corrimao
  sanita vaso bacia, torneira misturadora, duche chuveiro, tubo tubagem tubulacao, visita inspecao
  interior interno
  andaime plataforma, contentor cacamba, estaleiro canteiro, tapume vedacao cerca, grua guindaste
  limpeza lavagem, servente ajudante, pedreiro oficial, retro escavadora, escora escoramento
  vala escavacao, aterro enchimento, desmatacao capina, brita cascalho enrocamento, estaca microestaca
  carote furo perfuracao, roco rasgo, viga perfil, pilar coluna poste, verga lintel padieira, laje placa
  malhasol malha rede armadura, chapa painel, rufo remate, claraboia velux, chamine conduta, capeamento pingadeira
  isolamento isolante la poliestireno, esmalte verniz, afagar lixar raspagem, alcatifa carpete, vinil pvc linoleo
  flutuante laminado, resina epoxi, degrau escada, peitoril soleira, toldo lona, vidro envidracado, portao cancela
  fechadura cilindro, roupeiro armario movel, bancada tampo, alcatrao asfalto betuminoso, calcada paver bloco
  lancil guia, geotextil bidim, dreno drenagem, sarjeta sumidouro ralo grelha, fossa septica
  relva grama relvado, sebe arbusto planta, abate arvore, rega irrigacao aspersor, esquentador aquecedor caldeira
  split condicionado climatizacao, exaustor ventilador extrator, valvula registro, lavatorio pia cuba
  quadro distribuicao, cabo fio condutor, foco luminaria projetor, terra aterramento, painel modulo
  solar fotovoltaico, carregador carregamento, dados rede rj45, campainha porteiro interfone, alarme detetor
  extintor incendio, amianto fibrocimento, elevador ascensor, reparacao conserto, selagem silicone`,
].join('\n');

/** German builds its words from these, so that "Altputz" and "Innenputz" share little else. */
export const COMPOUND_PARTS = `
  wand boden decke dach fassade fundament fenster treppe innen aussen putz estrich fliese beton mauer
  stein ziegel holz stahl gips dammung dichtung schalung gerust anstrich farbe tapete parkett pflaster
  aushub abbruch leiste rinne rohr leitung kabel dose schalter leuchte wanne dusch waschtisch
  waschbecken mischer heiz fuge schlitz platte schutt tur zarge glas gelander folie spachtel
  zaun schacht kanal graben rasen baum asphalt blech trager stutze balken sparren latte bahn belag stufe
  pumpe speicher kessel ventil luft klima solar modul melder brand schall schutz reinigung bohrung kamin`;
