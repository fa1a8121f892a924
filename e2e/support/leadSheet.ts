import { execFileSync } from "node:child_process";

import { type Page, test } from "@playwright/test";

import { press } from "./app";

type PrintedPdf = { info: string; pageTexts: string[] };

/** Presses Share PDF in the open Export sheet, and returns a tab that shows the exported HTML. */
export async function shareLeadSheet(page: Page): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent("popup"), press(page, "Share PDF")]);
  await popup.waitForLoadState();
  // The browser stand-in's own tab is busy with its print dialog.
  const tab = await page.context().newPage();
  await tab.setContent(await popup.content());
  return tab;
}

export async function printPdf(tab: Page, scale = 1): Promise<PrintedPdf> {
  const path = test.info().outputPath(`lead-sheet-${scale}.pdf`);
  await tab.pdf({ path, scale, preferCSSPageSize: true });
  const text = execFileSync("pdftotext", ["-raw", path, "-"], { encoding: "utf8" });
  return {
    info: execFileSync("pdfinfo", [path], { encoding: "utf8" }),
    // pdftotext ends every page with a form feed.
    pageTexts: text.split("\f").slice(0, -1),
  };
}
