import { createHash } from 'node:crypto';

import { randomFrom } from '@test/reliability/support/random';

/** How much likelier than another a control is to be used, by its English name. The first match counts. */
const WEIGHTS = [
  // A restore replaces the whole business, which no check could follow.
  [/^Restore( a backup)?$/, 0],
  [/^(Accept and sign|Accept|Agree this total|Make \d+ orders?|Add \d+ lines?)$/, 12],
  // These lie two or three menus deep.
  [
    /^(Price to a margin|Select and reorder lines|Prices and margin.*|Copy to another project)$/,
    16,
  ],
  [/^(Actions|Select all|Change \d+ (lines?|prices?)|Search the lines)$/, 12],
  [/^(More actions|Find a line or section|Templates)$/, 7],
  [
    /^(Client view|Add lines|Start a section here|Start estimate|Use this quantity|Try with sample data)$/,
    8,
  ],
  [/^(Done|Save|Order materials|Add extra work|Credit dropped work)$/, 5],
  [/^(Agree a total|Agree again|Swap for another|Leave out of the order|Choose option)/, 4],
  [/^(Add (line|section|custom line)|Undo|Share|Settings|New estimate|Mark |Reopen|All of it)/, 3],
  [/^Move (up|down|section|to a section)$/, 3],
  [/^(Back|Close|Cancel|Keep editing|Remove samples)$/, 1.5],
  [/^(SAMPLE|[A-Z]+-\d{4}-\d)/, 4],
];

/** Unnamed above, a screen's controls share this much between them, so a long list cannot drown the rest. */
const SHARED_WEIGHT = 14;

const TEXTS = [
  'Toilet',
  'Tiles',
  'Wall tiles',
  'Baño 2º',
  "O'Neil",
  '=1+1',
  'Skip',
  'Oak',
  '',
  ' ',
];
const NUMBERS = ['1', '2', '3', '4', '5', '7', '10', '12', '20', '2.5', '3,5', '48', '0.35', '500'];
const ODD_NUMBERS = ['', '0', '-1', '2*3', '1,234', '2900', '99999', 'x'];

function textFor(field, random, tables) {
  if (field.keys === 'date') return random.pick(['2020-01-15', '2027-03-01', '2040-12-31']);
  if (field.keys === 'email') return random.pick(['a@example.com', 'a@']);
  if (field.keys === 'tel') return random.pick(['089 123456', '555 0100']);
  if (/^Agreed total/.test(field.english)) return String(random.int(5, 29) * 100);
  if (/^(decimal|numeric)$/.test(field.keys)) {
    return random.pick(random.fraction() < 0.85 ? NUMBERS : ODD_NUMBERS);
  }
  if (/^Search/.test(field.english)) return random.pick(['til', 'wall', 'job', '']);
  if (/prefix/i.test(field.english)) return random.pick(['E', 'e', 'Q']);
  if (field.english === 'Number') {
    // Numbers that are in use, in either case, and those that come next.
    const number = random.pick(tables.documents).number ?? 'E-1';
    const next = number.replace(/\d$/, String(random.int(1, 9)));
    return random.pick([number, number.toLowerCase(), next, next]);
  }
  return random.pick(TEXTS);
}

function weightOf(control, { screen, last }) {
  if (control.role === 'img') return /^Sign here/.test(control.english) ? 20 : 0;
  // A toast leaves by the clock, so only a fresh one is used, and a seed repeats on any machine.
  if (control.place === 'alert' && screen.toasts.some((toast) => toast.endsWith(control.name))) {
    return screen.toasts.some((toast) => !last?.screen.toasts.includes(toast)) ? 4 : 0;
  }
  if (control.role === 'field' && (control.isInvalid || (control.hasFocus && !control.value))) {
    return 15;
  }
  if (control.role === 'checkbox' && screen.route === 'ClientView') return 10;
  return WEIGHTS.find(([pattern]) => pattern.test(control.english))?.[1];
}

function candidatesOn(situation) {
  const { controls, canGoBack, canScroll, route } = situation.screen;
  const weights = controls.map((control) => weightOf(control, situation));
  const share = Math.min(
    3,
    SHARED_WEIGHT / weights.filter((weight) => weight === undefined).length,
  );
  const kinds = { field: 'type', img: 'draw' };
  return [
    ...controls.map((control, at) => ({
      kind: kinds[control.role] ?? 'tap',
      control,
      weight: weights[at] ?? share,
    })),
    { kind: 'scroll', weight: canScroll ? (route === 'ClientView' ? 10 : 2) : 0 },
    { kind: 'back', weight: canGoBack ? 0.7 : 0 },
    // A restart takes as long as twenty taps, so it mostly comes when there is typing to lose.
    { kind: 'restart', weight: situation.action?.kind === 'type' ? 0.7 : 0.1 },
  ].filter(({ weight }) => weight > 0);
}

const hashOf = (...parts) => createHash('md5').update(parts.join('\n')).digest().readUInt32BE();

/** Returns a function that picks the next action, and leans to what it has done least. */
export function chooser(seed) {
  const timesUsed = new Map();
  let step = 0;

  return (situation) => {
    step++;
    // Each candidate draws a lot of its own, so a row more or less on screen rarely changes the walk.
    const drawn = candidatesOn(situation).map((candidate) => {
      const key = [situation.screen.route, candidate.kind, candidate.control?.name].join();
      const weight = candidate.weight / Math.sqrt(1 + (timesUsed.get(key) ?? 0));
      const lot = hashOf(seed, step, key, candidate.control?.index) / 2 ** 32;
      return { ...candidate, key, wait: -Math.log(lot) / weight };
    });
    const { kind, control, key } = drawn.reduce((a, b) => (b.wait < a.wait ? b : a));
    timesUsed.set(key, (timesUsed.get(key) ?? 0) + 1);

    const action = { kind, index: control?.index, name: control?.name, english: control?.english };
    if (kind !== 'type') return { ...action, place: control?.place };
    const random = randomFrom(hashOf(seed, step));
    const text = textFor(control, random, situation.tables);
    return { ...action, text, then: random.pick(['leave', 'leave', 'stay', 'Enter']) };
  };
}
