export class FakeAudioOutput {}
