import { THEMES } from "../palettes";

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, harmony, degrees }) {
  const pairs = [
    ["onPrimary on primary", colors.onPrimary, colors.primary],
    ["text on raisedFill", colors.text, colors.raisedFill],
    ["danger on dangerTint", colors.danger, colors.dangerTint],
    ["onWhiteKey on whiteKey", colors.onWhiteKey, colors.whiteKey],
  ];
  for (const ground of ["background", "surface", "fill", "fretboard"]) {
    for (const text of ["text", "secondaryText", "danger"]) {
      pairs.push([`${text} on ${ground}`, colors[text], colors[ground]]);
    }
    for (const [name, { text }] of Object.entries(harmony)) {
      pairs.push([`${name} on ${ground}`, text, colors[ground]]);
    }
  }
  for (const [name, { text, tint, solid, onSolid }] of Object.entries(harmony)) {
    pairs.push([`${name} on its tint`, text, tint]);
    pairs.push([`text on the ${name} tint`, colors.text, tint]);
    pairs.push([`a sounding ${name} chord`, onSolid, solid]);
  }
  for (const [degree, { fill, onFill }] of Object.entries(degrees)) {
    pairs.push([`degree ${degree}`, onFill, fill]);
  }
  return pairs;
}

describe.each(Object.values(THEMES))("$name theme", (theme) => {
  test.each(listTextPairs(theme))("%s has a contrast of 4.5 or more", (_name, text, ground) => {
    expect(getContrast(text, ground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(theme.harmony))(
    "a sounding %s chord stands out from every silent one",
    (_name, { solid }) => {
      const contrasts = Object.values(theme.harmony).map(({ tint }) => getContrast(solid, tint));
      expect(Math.min(...contrasts)).toBeGreaterThan(1.8);
    },
  );
});
