export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EMAIL_PATTERN = /^[^\s@<>,;:"]+@[^\s@<>,;:".]+(\.[^\s@<>,;:".]+)+$/;
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const CODE_IN_TEXT = /(?:^|\D)(\d{3}[\s\u2010-\u2015-]?\d{3})(?!\d)/;

/** Converts full-width characters to ASCII and removes the invisible ones that a paste carries. */
function normalizeText(text: string): string {
  return text.normalize("NFKC").replace(INVISIBLE_CHARACTERS, "").trim();
}

/**
 * Returns the lower-case address in `text`, or null if it holds none.
 * @example parseEmail(" Band <Band@Example.com> ") // "band@example.com"
 */
export function parseEmail(text: string): string | null {
  const normalizedText = normalizeText(text).toLowerCase();
  const address = (/<([^<>]*)>/.exec(normalizedText)?.[1] ?? normalizedText)
    .replace(/’/g, "'")
    .replace(/^[\s"“]*(mailto:)?/, "")
    .replace(/[\s"”.,;]+$/, "");
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address) ? address : null;
}

/**
 * Returns up to six digits: the code within a pasted sentence, or else the digits typed so far.
 * @example extractCodeDigits("Valid for 10 minutes: 123 456") // "123456"
 */
export function extractCodeDigits(text: string): string {
  // Both Eastern Arabic ranges start at a multiple of 16.
  const asciiText = normalizeText(text).replace(EASTERN_ARABIC_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
  const codeText = CODE_IN_TEXT.exec(asciiText)?.[1] ?? asciiText;
  return codeText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
