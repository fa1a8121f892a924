import type { TextStyle } from "react-native";

/** One family for each weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const fonts = {
  regular: "InterChords-Regular",
  medium: "InterChords-Medium",
  semibold: "InterChords-SemiBold",
  bold: "InterChords-Bold",
} as const;

export const textStyles = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.9 },
  detailTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  chord: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  numeral: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Upper bounds on the system font scale. Titles are already large, and diagrams have fixed cells. */
export const maxFontScales: Record<TextVariant, number> = {
  pageTitle: 1.25,
  detailTitle: 1.4,
  title: 1.5,
  heading: 2,
  body: 2,
  bodyStrong: 2,
  control: 1.6,
  secondary: 2,
  label: 2,
  caption: 1.2,
  chord: 1.3,
  numeral: 1.3,
};

const NARROW_CHARACTERS = "Iijl1/°⁷()♭ ";
const WIDE_CHARACTERS = "mMW";

/** An upper estimate of the width of bold `text`, in ems, for sizing chord symbols before layout. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) width += 0.42;
    else if (WIDE_CHARACTERS.includes(character)) width += 0.93;
    else if (character >= "A" && character <= "Z") width += 0.75;
    else width += 0.63;
  }
  return width;
}
