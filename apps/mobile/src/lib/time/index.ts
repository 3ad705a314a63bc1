export * from "./clockTimes";
export * from "./dates";
export * from "./dayRanges";
export * from "./durations";
export * from "./format";
export type * from "./types";
export * from "./units";
export * from "./zones";
