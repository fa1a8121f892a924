export * from "./entitlement";
export * from "./limitedMode";
