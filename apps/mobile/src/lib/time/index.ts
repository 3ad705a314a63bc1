export * from "./clockTimes";
export * from "./dates";
export * from "./format";
export type * from "./types";
export * from "./units";
export * from "./zones";
