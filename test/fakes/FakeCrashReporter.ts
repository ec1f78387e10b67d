export class FakeCrashReporter {
  capturedErrors = [];
  enableCalls = [];

  capture(error) {
    this.capturedErrors.push(error);
  }

  enable(isEnabled) {
    this.enableCalls.push(isEnabled);
  }
}
