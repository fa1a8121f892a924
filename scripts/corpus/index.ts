export * from "./corpus";
export * from "./folds";
export * from "./harte";
