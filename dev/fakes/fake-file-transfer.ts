export class FakeFileTransfer {}
