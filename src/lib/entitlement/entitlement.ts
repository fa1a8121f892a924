export const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE_TRUST_MS = 7 * DAY_MS;

/** What billing reports. Times are milliseconds since the Unix epoch. */
export type Entitlement = { active: boolean; inTrial: boolean; expiresAt: number | null };

/** An entitlement with the device time at which billing last confirmed it. */
export type CachedEntitlement = Entitlement & { checkedAt: number };

export const NO_ENTITLEMENT: Entitlement = { active: false, inTrial: false, expiresAt: null };

/** `unverified`: the cache says active, but `checkedAt` is too old or in the future. */
export type EntitlementStatus = "none" | "trial" | "subscribed" | "expired" | "unverified";

/** The cache holds until `expiresAt`, and for at most 7 days after `checkedAt`. */
export function getEntitlementStatus(
  entitlement: CachedEntitlement | null,
  now: number,
): EntitlementStatus {
  if (entitlement === null) return "none";
  if (entitlement.expiresAt !== null && now >= entitlement.expiresAt) return "expired";
  if (!entitlement.active) return "none";

  const cacheAgeMs = now - entitlement.checkedAt;
  if (cacheAgeMs < 0 || cacheAgeMs > OFFLINE_TRUST_MS) return "unverified";
  return entitlement.inTrial ? "trial" : "subscribed";
}

export function isEntitled(status: EntitlementStatus): boolean {
  return status === "trial" || status === "subscribed";
}

/** A started day counts as a whole one, so a running trial never has 0 days left. */
export function countDaysLeft(expiresAt: number, now: number): number {
  return Math.max(0, Math.ceil((expiresAt - now) / DAY_MS));
}
