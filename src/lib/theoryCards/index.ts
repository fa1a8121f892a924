export * from "./cardIds";
export * from "./functionGroups";
export * from "./intervals";
export * from "./keyFacts";
export * from "./neighbourKeys";
export * from "./progressions";
export * from "./thirdStack";
