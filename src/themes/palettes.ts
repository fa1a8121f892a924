import type { HarmonicFunction } from "@/lib/theory";

export type ThemeName = "light" | "dark" | "colourblind";
export type ScaleDegree = 1 | 2 | 3 | 4 | 5 | 6 | 7;

const lightColors = {
  background: "#ffffff",
  surface: "#ffffff",
  fill: "#f5f5f4",
  raisedFill: "#ffffff",
  border: "#e7e5e4",
  strongBorder: "#c9c5c1",
  text: "#1c1917",
  secondaryText: "#6b6560",
  primary: "#1c1917",
  onPrimary: "#ffffff",
  danger: "#c81e1e",
  dangerTint: "#fef1f1",
  switchTrack: "#2fb457",
  switchThumb: "#ffffff",
  backdrop: "#000000",
  shadow: "rgba(28, 25, 23, 0.1)",
  whiteKey: "#ffffff",
  blackKey: "#292524",
  keyBorder: "#d6d3d1",
  onWhiteKey: "#6b6560",
  fretboard: "#faf7f1",
  fret: "#d6d3d1",
  string: "#b3aeaa",
  inlay: "#dcd8d3",
};

export type Colors = typeof lightColors;

/** `text` is drawn on `tint`; a sounding chord inverts to `onSolid` on `solid`. */
export type HarmonyColors = { text: string; tint: string; solid: string; onSolid: string };
type DegreeColors = { fill: string; onFill: string };

export type Theme = {
  name: ThemeName;
  isDark: boolean;
  /** True when degrees and harmonic functions also carry a shape. */
  usesShapes: boolean;
  colors: Colors;
  harmony: Record<HarmonicFunction, HarmonyColors>;
  degrees: Record<ScaleDegree, DegreeColors>;
};

const light: Theme = {
  name: "light",
  isDark: false,
  usesShapes: false,
  colors: lightColors,
  harmony: {
    tonic: { text: "#0a62d0", tint: "#e3efff", solid: "#0a62d0", onSolid: "#ffffff" },
    subdominant: { text: "#137638", tint: "#e2f6e8", solid: "#137638", onSolid: "#ffffff" },
    dominant: { text: "#a84d08", tint: "#ffefd9", solid: "#a84d08", onSolid: "#ffffff" },
    chromatic: { text: "#7c3aed", tint: "#f0e9ff", solid: "#7c3aed", onSolid: "#ffffff" },
  },
  degrees: {
    1: { fill: "#1c1917", onFill: "#ffffff" },
    2: { fill: "#0e7490", onFill: "#ffffff" },
    3: { fill: "#0a62d0", onFill: "#ffffff" },
    4: { fill: "#137638", onFill: "#ffffff" },
    5: { fill: "#a84d08", onFill: "#ffffff" },
    6: { fill: "#be185d", onFill: "#ffffff" },
    7: { fill: "#7c3aed", onFill: "#ffffff" },
  },
};

const dark: Theme = {
  name: "dark",
  isDark: true,
  usesShapes: false,
  colors: {
    background: "#000000",
    surface: "#1a1a1c",
    fill: "#242426",
    raisedFill: "#48484c",
    border: "#2e2e31",
    strongBorder: "#55555b",
    text: "#f9fafb",
    secondaryText: "#a1a1aa",
    primary: "#f9fafb",
    onPrimary: "#000000",
    danger: "#f87171",
    dangerTint: "#351416",
    switchTrack: "#30d158",
    switchThumb: "#ffffff",
    backdrop: "#000000",
    shadow: "rgba(0, 0, 0, 0.5)",
    whiteKey: "#f4f4f5",
    blackKey: "#27272a",
    keyBorder: "#71717a",
    onWhiteKey: "#52525b",
    fretboard: "#161513",
    fret: "#3a3936",
    string: "#6a6864",
    inlay: "#3a3936",
  },
  harmony: {
    tonic: { text: "#6cb0ff", tint: "#10294a", solid: "#6cb0ff", onSolid: "#000000" },
    subdominant: { text: "#5fd68a", tint: "#11301d", solid: "#5fd68a", onSolid: "#000000" },
    dominant: { text: "#ffb454", tint: "#3a2710", solid: "#ffb454", onSolid: "#000000" },
    chromatic: { text: "#c0a2ff", tint: "#2a1d4a", solid: "#c0a2ff", onSolid: "#000000" },
  },
  degrees: {
    1: { fill: "#f9fafb", onFill: "#000000" },
    2: { fill: "#4fd1e8", onFill: "#000000" },
    3: { fill: "#6cb0ff", onFill: "#000000" },
    4: { fill: "#5fd68a", onFill: "#000000" },
    5: { fill: "#ffb454", onFill: "#000000" },
    6: { fill: "#f98bc0", onFill: "#000000" },
    7: { fill: "#c0a2ff", onFill: "#000000" },
  },
};

const colourblind: Theme = {
  name: "colourblind",
  isDark: false,
  usesShapes: true,
  colors: { ...lightColors, switchTrack: "#0b5fae" },
  harmony: {
    tonic: { text: "#094f91", tint: "#bfdefa", solid: "#0b5fae", onSolid: "#ffffff" },
    subdominant: { text: "#0b5fae", tint: "#e9f3fd", solid: "#2872b5", onSolid: "#ffffff" },
    dominant: { text: "#7d4300", tint: "#ffd9a3", solid: "#e8890c", onSolid: "#1c1917" },
    chromatic: { text: "#8f5100", tint: "#fff3e2", solid: "#8f5100", onSolid: "#ffffff" },
  },
  degrees: {
    1: { fill: "#1c1917", onFill: "#ffffff" },
    2: { fill: "#ffd9a3", onFill: "#1c1917" },
    3: { fill: "#0b5fae", onFill: "#ffffff" },
    4: { fill: "#9ccbf5", onFill: "#1c1917" },
    5: { fill: "#e8890c", onFill: "#1c1917" },
    6: { fill: "#9ccbf5", onFill: "#1c1917" },
    7: { fill: "#ffd9a3", onFill: "#1c1917" },
  },
};

export const THEMES: Record<ThemeName, Theme> = { light, dark, colourblind };

/** Appends an alpha channel to a `#rrggbb` colour. `opacity` is in 0–1. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
