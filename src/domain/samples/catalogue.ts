// What the sample pricelists hold, by category. The names are keys of the `samples` strings.

const SERVICES = {
  stripOut: {
    removeWallTiles: { unit: 'm2', price: '9', cost: '5.5' },
    removeFloorTiles: { unit: 'm2', price: '11', cost: '6.5' },
    removeSkirting: { unit: 'ml', price: '4', cost: '2' },
    removeSuite: { unit: 'u', price: '140', cost: '85' },
    removePartition: { unit: 'm2', price: '18', cost: '11' },
    clearRubble: { unit: 'm3', price: '65', cost: '44' },
  },
  masonry: {
    blockWall: { unit: 'm2', price: '48', cost: '33' },
    screed: { unit: 'm2', price: '24', cost: '15' },
    footing: { unit: 'm3', price: '195', cost: '140' },
    drywall: { unit: 'm2', price: '44' },
    skim: { unit: 'm2', price: '14', cost: '8' },
  },
  tiling: {
    tanking: { unit: 'm2', price: '19' },
    wallTiling: { unit: 'm2', price: '58' },
    floorTiling: { unit: 'm2', price: '66' },
    tileSkirting: { unit: 'ml', price: '11', cost: '6.5' },
    sealJoints: { unit: 'ml', price: '4.5', cost: '2' },
  },
  plumbing: {
    fitToilet: { unit: 'u', price: '150', cost: '90' },
    fitBasin: { unit: 'u', price: '130', cost: '78' },
    fitShower: { unit: 'u', price: '320', cost: '195' },
    waterPipe: { unit: 'ml', price: '21', cost: '12' },
  },
  electrics: {
    socketPoint: { unit: 'u', price: '62', cost: '36' },
    lightPoint: { unit: 'u', price: '55', cost: '32' },
    heatingMat: { unit: 'u', price: '390', cost: '260' },
  },
  painting: {
    paintWalls: { unit: 'm2', price: '9.5' },
    paintCeiling: { unit: 'm2', price: '11' },
    paintDoor: { unit: 'u', price: '70', cost: '42' },
    coverFloor: { unit: 'm2', price: '2.5', cost: '1.2' },
    fillWalls: { unit: 'm2', price: '3', cost: '1.6' },
    paintSkirting: { unit: 'ml', price: '4.5', cost: '2.5' },
  },
  general: {
    finalClean: { unit: 'u', price: '90', cost: '55' },
    overheads: { unit: 'pct', price: '10' },
  },
  roofing: {
    scaffold: { unit: 'm2', price: '12', cost: '9' },
    stripRoof: { unit: 'm2', price: '14', cost: '8.5' },
    underlay: { unit: 'm2', price: '17', cost: '10.5' },
    roofTiling: { unit: 'm2', price: '46' },
    fascia: { unit: 'ml', price: '28', cost: '17' },
  },
};

const MATERIALS = {
  masonry: {
    cement: { unit: 'u', price: '6.2' },
    sand: { unit: 'm3', price: '42' },
    gravel: { unit: 'm3', price: '46' },
    block: { unit: 'u', price: '1.35', pack: '72' },
    plasterboard: { unit: 'm2', price: '3.9', pack: '2.88' },
    stud: { unit: 'ml', price: '1.6', pack: '3' },
    screw: { unit: 'u', price: '0.0145', pack: '1000' },
    plaster: { unit: 'u', price: '9.8' },
  },
  tiling: {
    wallTile: { unit: 'm2', price: '16.5', pack: '1.44' },
    floorTile: { unit: 'm2', price: '22.9', pack: '1.08' },
    adhesive: { unit: 'u', price: '14.5' },
    grout: { unit: 'u', price: '8.9' },
    membrane: { unit: 'u', price: '46' },
    trim: { unit: 'ml', price: '3.2', pack: '2.5' },
    silicone: { unit: 'u', price: '6.4' },
  },
  plumbing: {
    pipe: { unit: 'ml', price: '1.45', pack: '25' },
    wastePipe: { unit: 'ml', price: '2.3', pack: '3' },
  },
  electrics: {
    cable: { unit: 'ml', price: '0.98', pack: '50' },
  },
  painting: {
    paint: { unit: 'u', price: '38' },
    primer: { unit: 'u', price: '21' },
  },
  roofing: {
    roofTile: { unit: 'u', price: '1.4', pack: '40' },
  },
};

const PRODUCTS = {
  plumbing: {
    toilet: { unit: 'u', price: '189' },
    basin: { unit: 'u', price: '74' },
    basinTap: { unit: 'u', price: '58' },
    showerTray: { unit: 'u', price: '165' },
    showerScreen: { unit: 'u', price: '240' },
    showerValve: { unit: 'u', price: '135' },
    towelRail: { unit: 'u', price: '96' },
  },
  electrics: {
    socket: { unit: 'u', price: '5.6', pack: '10' },
    downlight: { unit: 'u', price: '12.4', pack: '6' },
    fan: { unit: 'u', price: '49' },
  },
  joinery: {
    door: { unit: 'u', price: '88' },
    handle: { unit: 'u', price: '17.5' },
    vanity: { unit: 'u' },
  },
};

/** In the United States these take the place of the roofing entries. */
export const US_ROOFING = {
  scaffold: { unit: 'SF', price: '1.1', cost: '0.85' },
  stripRoof: { unit: 'SQ', price: '130', cost: '80' },
  underlay: { unit: 'SQ', price: '160', cost: '98' },
  roofTiling: { unit: 'SQ', price: '430' },
  fascia: { unit: 'LF', price: '8.5', cost: '5.2' },
} satisfies Record<keyof typeof SERVICES.roofing, unknown>;

export const SAMPLE_CATALOGUE = { service: SERVICES, material: MATERIALS, product: PRODUCTS };
