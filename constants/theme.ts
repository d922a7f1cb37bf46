export const COLORS = {
  canvas: "#FFFFFF",
  primary: "#1C1C1E",
  foreground: "#0F172A",
  muted: "#4B5563",
  placeholder: "#64707F",
  subtle: "#94A3B8",
  surface: "#F4F6F8",
  outline: "#E2E8F0",
  scrim: "#000000",
  caution: "#FBBF24",
} as const;

/** Every pair has a contrast ratio of at least 4.5. */
export const TONES = {
  warning: { fill: "#FEF1E8", text: "#C2410C" },
  info: { fill: "#EBF2FE", text: "#1D4ED8" },
  success: { fill: "#E9F9EF", text: "#15803D" },
  neutral: { fill: "#F0F1F2", text: "#4B5563" },
  danger: { fill: "#FDECEC", text: "#B91C1C" },
} as const;
export type Tone = keyof typeof TONES;

export const FONTS = { regular: "Sen_400Regular", medium: "Sen_500Medium", bold: "Sen_700Bold" } as const;

export const TABLET_MIN_WIDTH = 768;
export const SIDE_RAIL_WIDTH = 104;
