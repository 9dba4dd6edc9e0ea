export class FakeDateTimePicker {}
