export type AudioOutput = object;
