import { type CachedEntitlement, countDaysLeft, DAY_MS, getEntitlementStatus } from "..";

const CHECKED_AT = Date.UTC(2027, 0, 1);
const SUBSCRIPTION: CachedEntitlement = {
  active: true,
  inTrial: false,
  expiresAt: CHECKED_AT + 365 * DAY_MS,
  checkedAt: CHECKED_AT,
};

describe("getEntitlementStatus", () => {
  it("is none without a cached entitlement", () => {
    expect(getEntitlementStatus(null, CHECKED_AT)).toBe("none");
  });

  it("is none for an inactive entitlement", () => {
    expect(getEntitlementStatus({ ...SUBSCRIPTION, active: false }, CHECKED_AT)).toBe("none");
  });

  it("distinguishes a trial from a subscription", () => {
    expect(getEntitlementStatus({ ...SUBSCRIPTION, inTrial: true }, CHECKED_AT)).toBe("trial");
  });

  it("trusts the cache exactly 7 days after checkedAt", () => {
    expect(getEntitlementStatus(SUBSCRIPTION, CHECKED_AT + 7 * DAY_MS)).toBe("subscribed");
  });

  it("stops trusting the cache 1 ms past 7 days", () => {
    expect(getEntitlementStatus(SUBSCRIPTION, CHECKED_AT + 7 * DAY_MS + 1)).toBe("unverified");
  });

  it("does not trust a checkedAt in the future", () => {
    expect(getEntitlementStatus(SUBSCRIPTION, CHECKED_AT - 1)).toBe("unverified");
  });

  it("holds until 1 ms before expiresAt", () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: CHECKED_AT + DAY_MS };
    expect(getEntitlementStatus(entitlement, entitlement.expiresAt - 1)).toBe("subscribed");
  });

  it("expires at expiresAt, even within the 7 days", () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: CHECKED_AT + DAY_MS };
    expect(getEntitlementStatus(entitlement, entitlement.expiresAt)).toBe("expired");
  });

  it("applies the 7 days to an entitlement without expiresAt", () => {
    const entitlement = { ...SUBSCRIPTION, expiresAt: null };
    expect(getEntitlementStatus(entitlement, CHECKED_AT + 8 * DAY_MS)).toBe("unverified");
  });
});

describe("countDaysLeft", () => {
  it.each([
    [7 * DAY_MS, 7],
    [6 * DAY_MS + 1, 7],
    [1, 1],
    [-DAY_MS, 0],
  ])("counts %d ms as %d days", (remainingMs, expectedDays) => {
    expect(countDaysLeft(CHECKED_AT + remainingMs, CHECKED_AT)).toBe(expectedDays);
  });
});
