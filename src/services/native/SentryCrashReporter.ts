import {
  captureException,
  close,
  createReactNativeRewriteFrames,
  debugMetaIntegration,
  init,
  nativeReleaseIntegration,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';
import {TaskQueue} from '../../utils/TaskQueue';
import type {CrashReporter} from '../AppServices';
import {sanitizeCrashEvent} from './sanitizeCrashEvent';

// Turns off everything that bypasses beforeSend. The native SDK remains as the offline transport.
const JAVASCRIPT_ERRORS_ONLY: ReactNativeOptions = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
};

/** Runs the Sentry SDK only while reporting is enabled, and never if `dsn` is empty. */
export class SentryCrashReporter implements CrashReporter {
  private isEnabled = false;
  /** close() is asynchronous, and would shut down the native SDK of an init() that overtook it. */
  private readonly queue = new TaskQueue();

  constructor(private readonly dsn: string) {}

  capture(error: unknown): void {
    if (this.isEnabled) {
      void this.queue.enqueueTask(async () => captureException(error));
    }
  }

  enable(isEnabled: boolean): void {
    if (this.dsn === '' || isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    void this.queue.enqueueTask(async () => (isEnabled ? this.initializeSdk() : close()));
  }

  private initializeSdk(): void {
    init({
      ...JAVASCRIPT_ERRORS_ONLY,
      dsn: this.dsn,
      defaultIntegrations: false,
      integrations: [
        reactNativeErrorHandlersIntegration(),
        nativeReleaseIntegration(),
        createReactNativeRewriteFrames(),
        debugMetaIntegration(),
      ],
      beforeSend: event => (this.isEnabled ? sanitizeCrashEvent(event) : null),
    });
  }
}
