import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {ErrorScreen} from '../../components/layout/ErrorScreen';
import {WriteFailureBanner} from '../../components/sheets/WriteFailureBanner';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {deletePreferences} from '../../services/storage/preferenceStorage';
import {UnreadableRecordError} from '../../services/storage/recordCodec';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export const StartupErrorScreen: FC<StartupErrorScreenProps> = ({error, onRetry}) => {
  const {keyValueStorage} = useServices();
  const {runAction: resetSettings, hasFailed} = useAsyncAction(async () => {
    await deletePreferences(keyValueStorage);
    onRetry();
  });

  // The preferences are the only record whose corruption stops the launch.
  if (error instanceof UnreadableRecordError) {
    return (
      <ErrorScreen
        title="Couldn’t read your settings"
        message="Resetting them keeps all your projects. You’ll choose your add-ons and connect your tools again.">
        {hasFailed && <WriteFailureBanner />}
        <Button label="Retry" onPress={onRetry} />
        <Button label="Reset settings" variant="tonal" onPress={resetSettings} />
      </ErrorScreen>
    );
  }
  return (
    <ErrorScreen
      title="Couldn’t open your projects"
      message="Nothing has been changed. Check that the phone has free space, then try again.">
      <Button label="Retry" onPress={onRetry} />
    </ErrorScreen>
  );
};
