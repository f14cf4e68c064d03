export const colors = {
  canvasTop: '#454D31',
  canvas: '#3D452C',
  canvasBottom: '#353C26',
  canvasRaised: '#59623F',
  canvasRecess: 'rgba(0, 0, 0, 0.24)',
  canvasOutline: 'rgba(233, 221, 187, 0.4)',
  onCanvas: '#F6EFDC',
  onCanvasSecondary: '#D5CFAE',
  stitch: '#E9DDBB',
  weaveLight: 'rgba(255, 255, 255, 0.07)',
  weaveDark: 'rgba(0, 0, 0, 0.14)',

  kraftTop: '#E6CBA0',
  kraft: '#E2C597',
  kraftBottom: '#DDBE8D',
  fiberDark: 'rgba(110, 76, 30, 0.22)',
  fiberLight: 'rgba(255, 246, 220, 0.45)',
  text: '#241B12',
  textSecondary: '#54432C',

  surface: '#F3EBD7',
  surfaceTranslucent: 'rgba(255, 250, 238, 0.55)',
  twill: 'rgba(138, 107, 60, 0.1)',
  hem: 'rgba(84, 67, 44, 0.12)',
  divider: 'rgba(84, 67, 44, 0.25)',
  input: '#FFFAEE',
  inputBorder: '#8A6B3C',
  placeholder: '#75654C',
  sticker: '#FFFDF7',

  primary: '#1D3263',
  onPrimary: '#FFF8E8',
  amount: '#8F1710',
  error: '#8F1710',
  overdue: '#BE2A1E',
  overdueShade: '#6B100A',
  destructive: '#B3261A',
  success: '#1F5A34',

  brassLight: '#FAE7A8',
  brassFill: '#E5C26C',
  brass: '#CFA245',
  brassMuted: '#A9781F',
  brassDark: '#7A5A1E',
  onBrass: '#33230B',
  hole: '#2A2F1D',
  holeShade: '#0D0F08',

  leatherTop: '#6A3F20',
  leatherBottom: '#4E2C14',
  leatherStitch: '#D9B77C',
  onLeather: '#F0DFBC',
  snapLight: '#57493A',
  snapDark: '#2B2219',
  snapRim: '#8F7442',

  toast: '#211A11',
  highlight: 'rgba(255, 255, 255, 0.22)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  pocketShadow: 'rgba(0, 0, 0, 0.2)',
} as const;

export type ColorName = keyof typeof colors;

export const space = { xxs: 2, xs: 4, sm: 6, md: 10, lg: 16, xl: 26, xxl: 42 } as const;

export const radii = {
  label: 4,
  card: 8,
  field: 12,
  button: 14,
  sheet: 20,
  tabBar: 26,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  chip: 40,
  chipMaxWidth: 260,
  search: 48,
  field: 52,
  row: 60,
  sticker: 64,
  grommet: 82,
  snap: 40,
  tabBar: 80,
  pocket: 32,
  pocketDip: 8,
  pocketOverhang: 9,
  cardInset: 21,
  swipeAction: 104,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  border: 1,
  borderStrong: 2,
} as const;

export const boxShadows = {
  raised: '0 2px 4px rgba(0, 0, 0, 0.35)',
  label: '0 4px 4px -2px rgba(0, 0, 0, 0.4)',
  floating: '0 6px 14px rgba(0, 0, 0, 0.45)',
  button: 'inset 0 1px 0 rgba(255, 255, 255, 0.25), 0 2px 3px rgba(0, 0, 0, 0.3)',
  brass: 'inset 0 8px 8px rgba(250, 231, 168, 0.6), inset 0 -8px 8px rgba(207, 162, 69, 0.8)',
  recessed: 'inset 0 1px 3px rgba(0, 0, 0, 0.4), 0 1px 0 rgba(255, 255, 255, 0.12)',
} as const;

export const opacities = { pressed: 0.72, disabled: 0.5 } as const;

export const durationsMs = { short: 150, medium: 220 } as const;

export const MARKER_FONT_FAMILY = 'PermanentMarker';

/** `maxScale` caps the OS text size multiplier; it is below 2 for large or fixed-size text. */
export const textVariants = {
  screenTitle: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '800',
    letterSpacing: -0.6,
    maxScale: 1.25,
  },
  detailTitle: {
    fontSize: 25,
    lineHeight: 30,
    fontWeight: '800',
    letterSpacing: -0.4,
    maxScale: 1.25,
  },
  markerTitle: { fontSize: 26, lineHeight: 38, maxScale: 1.3 },
  marker: { fontSize: 20, lineHeight: 29, maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700', maxScale: 2 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700', maxScale: 1.6 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700', maxScale: 2 },
  chip: { fontSize: 14.5, lineHeight: 19, fontWeight: '600', maxScale: 2 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', maxScale: 2 },
  note: { fontSize: 12.5, lineHeight: 17, fontWeight: '600', letterSpacing: -0.1, maxScale: 2 },
  stamp: { fontSize: 11.5, lineHeight: 15, fontWeight: '800', letterSpacing: 0.9, maxScale: 2 },
  amountHero: { fontSize: 34, lineHeight: 41, fontWeight: '800', maxScale: 1.5 },
  amountLarge: { fontSize: 23, lineHeight: 29, fontWeight: '800', maxScale: 2 },
  amount: { fontSize: 19, lineHeight: 24, fontWeight: '800', maxScale: 2 },
  amountSmall: { fontSize: 16.5, lineHeight: 22, fontWeight: '800', maxScale: 2 },
  counter: { fontSize: 31, lineHeight: 38, fontWeight: '800', maxScale: 1.1 },
  counterSmall: { fontSize: 16, lineHeight: 20, fontWeight: '800', maxScale: 1.1 },
  stickerDay: { fontSize: 21, lineHeight: 23, fontWeight: '800', maxScale: 1.1 },
  stickerYear: { fontSize: 10, lineHeight: 11, fontWeight: '700', maxScale: 1.1 },
  stickerLabel: {
    fontSize: 11,
    lineHeight: 13,
    fontWeight: '800',
    letterSpacing: 0.5,
    maxScale: 1.1,
  },
  compactLabel: {
    fontSize: 11.5,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: -0.2,
    maxScale: 1.1,
  },
} as const;

export type TextVariantName = keyof typeof textVariants;
