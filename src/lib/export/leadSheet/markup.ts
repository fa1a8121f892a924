/** HTML that is already escaped. */
export type Markup = { readonly source: string };

type MarkupValue = Markup | string | number | null | readonly MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === null) return "";
  if (typeof value !== "object") {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return "source" in value ? value.source : value.map(renderValue).join("");
}

/**
 * A template tag that escapes every interpolated string, so a song's text can never become HTML.
 * @example markup`<h1>${"<b>"}</h1>`.source // "<h1>&#60;b&#62;</h1>"
 */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(""),
  };
}
