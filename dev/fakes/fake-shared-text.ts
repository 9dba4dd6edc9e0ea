export class FakeSharedText {}
