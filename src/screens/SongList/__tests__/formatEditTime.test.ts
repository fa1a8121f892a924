import { i18n } from "@/locales";

import { formatEditTime } from "../formatEditTime";

const NOW = new Date(2026, 2, 15, 12).getTime();

test.each([
  [new Date(2026, 2, 15, 11, 59, 30), "just now"],
  [new Date(2026, 2, 16), "just now"],
  [new Date(2026, 2, 15, 11, 59), "1 minute ago"],
  [new Date(2026, 2, 15, 9), "3 hours ago"],
  [new Date(2026, 2, 14, 23), "yesterday"],
  [new Date(2026, 2, 12), "3 days ago"],
  [new Date(2026, 0, 2), "2 Jan"],
  [new Date(2025, 11, 31), "31 Dec 2025"],
])("an edit at %p reads %s", (editTime, expectedText) => {
  expect(formatEditTime(editTime.toISOString(), NOW, i18n.getFixedT("en", "songs"))).toBe(
    expectedText,
  );
});
