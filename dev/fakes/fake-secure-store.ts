export class FakeSecureStore {}
