/** The values of LOOK.md. Tailwind reads them too, so each is also a class: `bg-card`, `text-muted`. */
export const COLORS = {
  canvas: '#000000',
  card: '#0B0B0B',
  raised: '#171717',
  line: '#1D1D1D',
  outline: '#6A6A6A',
  ink: '#FFFFFF',
  muted: '#A3A3A3',
  faint: '#8C8C8C',
  green: '#4ADE80',
  blue: '#60A5FA',
  amber: '#FBBF24',
  red: '#F87171',
  grey: '#A3A3A3',
} as const;

export type Color = keyof typeof COLORS;

/** The colours that mark a status. */
export type Tone = Extract<Color, 'green' | 'blue' | 'amber' | 'red' | 'grey'>;

/** Phones pick a bundled font by its family alone, so each weight is a family. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const RADII = { card: 22, control: 18 } as const;

export const LAYOUT = {
  margin: 24,
  gap: 12,
  /** From this window width the drawer stays open. */
  desktop: 1024,
  /** From this window width a table has room for all its columns. */
  wide: 1280,
  drawer: 288,
  content: 1180,
  form: 640,
} as const;
