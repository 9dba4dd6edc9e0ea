export type AudioRecorder = object;
