import {useEffect} from 'react';
import {useAppSelector} from './useAppStore';
import {useServices} from './useServices';

/** Keeps the crash reporter in step with the user's opt-in. */
export function useCrashReporting(): void {
  const {crashReporter} = useServices();
  const isEnabled = useAppSelector(state => state.settings.crashReporting);
  useEffect(() => crashReporter.enable(isEnabled), [crashReporter, isEnabled]);
}
