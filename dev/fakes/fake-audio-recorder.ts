export class FakeAudioRecorder {}
