export * from "./BarChip";
export * from "./BarRow";
export * from "./layoutBars";
export * from "./SectionPreview";
export * from "./SectionTitle";
