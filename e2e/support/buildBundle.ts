import type { FullConfig } from "@playwright/test";

/** Has Metro build the bundle before the first test, whose timeout a cold build could exceed. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const baseUrl = projects[0]?.use.baseURL ?? "";
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${baseUrl} has no script`);
  const response = await fetch(baseUrl + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${body}`);
}
