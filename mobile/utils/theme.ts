import { Platform } from 'react-native';

// Each hue has four uses: the plain one for marks, `…Text` for words, `…Fill` under white words
// and `…Tint` under `…Text`. The last three keep a contrast of 4.5 or more.
const light = {
  page: '#f5f5f5',
  surface: '#ffffff',
  raised: '#ececee',
  border: '#e0e0e0',
  outline: '#8a8a8e',
  text: '#333333',
  secondary: '#666666',
  onFill: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  toast: '#2c2c2e',
  toastAction: '#7dbbff',
  accent: '#007AFF',
  accentText: '#0060c9',
  accentFill: '#0068da',
  accentTint: '#e5f1ff',
  red: '#FF3B30',
  redText: '#c4221a',
  redFill: '#d70015',
  redTint: '#ffecea',
  green: '#34C759',
  greenText: '#1a7233',
  greenFill: '#1e8039',
  greenTint: '#e3f7e8',
  streak: '#c9efd3',
  amber: '#FF9500',
  amberText: '#8a4b00',
  amberFill: '#a85b00',
  amberTint: '#fff3df',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#000000',
  surface: '#1c1c1e',
  raised: '#2c2c2e',
  border: '#38383a',
  outline: '#7c7c80',
  text: '#ffffff',
  secondary: '#98989d',
  toast: '#3a3a3c',
  accent: '#0a84ff',
  accentText: '#52a6ff',
  accentTint: '#0f2742',
  red: '#ff453a',
  redText: '#ff7a70',
  redTint: '#3a1512',
  green: '#30d158',
  greenText: '#30d158',
  greenTint: '#10301a',
  streak: '#1a4527',
  amber: '#ff9f0a',
  amberText: '#ffb340',
  amberTint: '#38260a',
};

export const PALETTES = { light, dark };

export type Hue = 'accent' | 'red' | 'green' | 'amber';

// A browser draws with the system's face until the bundled one has loaded.
const face = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const FONTS = {
  regular: face('Inter_400Regular'),
  medium: face('Inter_500Medium'),
  semibold: face('Inter_600SemiBold'),
  icons: 'FontAwesome',
};

export const SIZES = {
  touch: 44,
  /** From this window width the app has a sidebar, and details stand beside their list. */
  wide: 900,
  column: 760,
  form: 600,
  confirmation: 400,
} as const;

export const SOFT_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.08)';

/** How many screenfuls of a long list are drawn around the one in view. */
export const SCREENS_DRAWN = 5;
