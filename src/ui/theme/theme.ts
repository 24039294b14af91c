import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  ground: '#f6f7f9',
  surface: '#ffffff',
  sunken: '#f1f5f9',
  divider: '#e2e8f0',
  outline: '#7c8ba1',
  text: '#0f172a',
  muted: '#475569',
  bar: '#1e293b',
  onBar: '#ffffff',
  onBarMuted: '#cbd5e1',
  accent: '#fbbf24',
  onAccent: '#0f172a',
  selected: '#1e293b',
  onSelected: '#ffffff',
  scrim: '#0f172a99',
  neutral: '#334155',
  neutralFill: '#e2e8f0',
  info: '#1e40af',
  infoFill: '#dbeafe',
  success: '#166534',
  successFill: '#dcfce7',
  warning: '#713f12',
  warningFill: '#fef3c7',
  danger: '#b91c1c',
  dangerFill: '#fee2e2',
};

export type Colors = typeof light;
export type Color = keyof Colors;
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

const dark: Colors = {
  ...light,
  ground: '#0b1120',
  surface: '#151e30',
  sunken: '#1e293b',
  divider: '#2a374d',
  text: '#f1f5f9',
  muted: '#a8b5c8',
  selected: '#e2e8f0',
  onSelected: '#0f172a',
  scrim: '#000000b3',
  neutral: '#e2e8f0',
  neutralFill: '#334155',
  info: '#bfdbfe',
  infoFill: '#1e3a6e',
  success: '#bbf7d0',
  successFill: '#14492b',
  warning: '#fde68a',
  warningFill: '#45330f',
  danger: '#fca5a5',
  dangerFill: '#501919',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 10;
/** The smallest thing that a thumb in a work glove can hit. */
export const TARGET = 48;
/** On a wide screen, content keeps to a column that the eye can cross. */
export const COLUMN_WIDTH = 720;
export const FORM_WIDTH = 560;
export const TWO_COLUMN_WIDTH = 1080;

/** The device is asked once, at the root: every text would otherwise listen to it for itself. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

type Sheet = Parameters<typeof StyleSheet.create>[0];

/** A hook for styles that depend on the theme. Each is compiled once a theme, when it is first used. */
export function makeStyles<Styles extends Sheet>(build: (colors: Colors) => Styles) {
  const create = (colors: Colors) => compiledOnUse(build(colors));
  const sheets = new Map<Colors, ReturnType<typeof create>>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? create(colors);
    sheets.set(colors, sheet);
    return sheet;
  };
}

/** In a browser each style becomes rules of the page, and a screen uses only some of a sheet. */
function compiledOnUse<Styles extends Sheet>(styles: Styles) {
  const sheet = {} as ReturnType<typeof StyleSheet.create<Styles>>;
  for (const [name, style] of Object.entries(styles)) {
    let compiled: unknown;
    const get = () => (compiled ??= StyleSheet.create({ style }).style);
    Object.defineProperty(sheet, name, { get, enumerable: true });
  }
  return sheet;
}
