import { extractCodeDigits, parseEmail } from "../signInInput";

describe("parseEmail", () => {
  test.each([
    "band@example.com",
    "  Band@Example.COM \n",
    "\u00a0band@example.com\u200b",
    "\u202aband@example.com\u202c",
    "mailto:band@example.com",
    "The Band <band@example.com>",
    "band@example.com.",
    "“band@example.com”,",
    "ｂａｎｄ＠ｅｘａｍｐｌｅ．ｃｏｍ",
  ])("reads %j as the plain address", (text) => {
    expect(parseEmail(text)).toBe("band@example.com");
  });

  test("keeps a plus tag and an apostrophe", () => {
    expect(parseEmail("o'clock+songs@mail.example.com")).toBe("o'clock+songs@mail.example.com");
  });

  test("reads a keyboard's curly apostrophe as a plain one", () => {
    expect(parseEmail("o’clock@example.com")).toBe("o'clock@example.com");
  });

  test.each([
    "",
    "band",
    "band@example",
    "band@example..com",
    "the band@example.com",
    "a@example.com, b@example.com",
    `${"a".repeat(250)}@example.com`,
  ])("refuses %j", (text) => {
    expect(parseEmail(text)).toBeNull();
  });
});

describe("extractCodeDigits", () => {
  test.each([
    "012345",
    " 012 345\n",
    "012-345",
    "0 1 2 3 4 5",
    "０１２３４５",
    "٠١٢٣٤٥",
    "۰۱۲۳۴۵",
    "\u200e012345",
    "It works for 10 minutes. Your code is 012345.",
  ])("reads %j as the plain code", (text) => {
    expect(extractCodeDigits(text)).toBe("012345");
  });

  test("keeps the digits of an incomplete code", () => {
    expect(extractCodeDigits("01a2")).toBe("012");
  });

  test("ignores digits after the sixth", () => {
    expect(extractCodeDigits("0123456")).toBe("012345");
  });
});
