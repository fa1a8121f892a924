/** Draws the app icon and splash images into assets/images: the circle with the tonic wedge lit. */
import { chromium } from "@playwright/test";

import { THEMES } from "@/themes/palettes";

import { getLaunchOptions } from "./chromium";

const IMAGE_SIZE = 1024;
const WEDGE_COUNT = 12;
const INNER_RADIUS_RATIO = 0.56;

type IconImage = {
  name: string;
  /** The ring's outer radius, as a share of the image's width. */
  radius: number;
  background?: string;
  colors: { tonic: string; dominant: string; subdominant: string; other: string };
};

function getWedgeColors(themeName: "light" | "dark", other: string): IconImage["colors"] {
  const { tonic, dominant, subdominant } = THEMES[themeName].harmony;
  return { tonic: tonic.solid, dominant: dominant.solid, subdominant: subdominant.solid, other };
}

const DARK_COLORS = getWedgeColors("dark", "#4a4542");
const IMAGES: IconImage[] = [
  { name: "icon", radius: 0.35, background: THEMES.light.colors.text, colors: DARK_COLORS },
  // Android masks an adaptive icon to the central 61%.
  { name: "adaptive-icon", radius: 0.24, colors: DARK_COLORS },
  {
    name: "monochrome-icon",
    radius: 0.24,
    colors: { tonic: "#000", dominant: "#000", subdominant: "#000", other: "#000" },
  },
  { name: "splash-light", radius: 0.42, colors: getWedgeColors("light", "#e7e5e4") },
  { name: "splash-dark", radius: 0.42, colors: getWedgeColors("dark", "#2e2e31") },
];

function drawWedge(index: number, radius: number, color: string): string {
  const cornerRadius = radius * 0.035;
  const sideInset = cornerRadius + radius * 0.018;
  const outerRadius = radius * (index === 0 ? 1.14 : 1) - cornerRadius;
  const innerRadius = radius * INNER_RADIUS_RATIO + cornerRadius;
  const getCorner = (distance: number, side: 1 | -1): string => {
    const angle = side * (Math.PI / WEDGE_COUNT - Math.asin(sideInset / distance));
    return `${distance * Math.sin(angle)} ${-distance * Math.cos(angle)}`;
  };
  const outline =
    `M${getCorner(outerRadius, -1)}A${outerRadius} ${outerRadius} 0 0 1 ${getCorner(outerRadius, 1)}` +
    `L${getCorner(innerRadius, 1)}A${innerRadius} ${innerRadius} 0 0 0 ${getCorner(innerRadius, -1)}Z`;
  return `<path d="${outline}" fill="${color}" stroke="${color}"
    stroke-width="${2 * cornerRadius}" stroke-linejoin="round" transform="rotate(${(360 * index) / WEDGE_COUNT})"/>`;
}

function drawImage({ radius, background = "transparent", colors }: IconImage): string {
  const litColors = new Map([
    [0, colors.tonic],
    [1, colors.dominant],
    [WEDGE_COUNT - 1, colors.subdominant],
  ]);
  const wedges = Array.from({ length: WEDGE_COUNT }, (_, index) =>
    drawWedge(index, radius * 100, litColors.get(index) ?? colors.other),
  );
  return `<body style="margin:0;background:${background}">
    <svg style="display:block" viewBox="-50 -51 100 100">${wedges.join("")}</svg></body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(drawImage(image));
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

void generateIcons();
