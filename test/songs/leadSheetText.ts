/** The visible text of a lead sheet's HTML, with single spaces between its elements. */
export function readLeadSheetText(html: string): string {
  return html
    .slice(html.indexOf("<body>"))
    .replace(/<\/?small>/g, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, " ")
    .trim();
}
