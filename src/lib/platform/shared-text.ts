export type SharedText = object;
