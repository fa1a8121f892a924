export { SCALE_CATEGORIES, type ScaleCategory } from "@/data/scales";

export * from "./catalog";
export * from "./chords";
export * from "./run";
export * from "./search";
export * from "./songScales";
export * from "./spelling";
