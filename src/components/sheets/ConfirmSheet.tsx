import type {FC} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Button} from '../controls/Button';
import {QuestionSheet} from './QuestionSheet';
import {WriteFailureBanner} from './WriteFailureBanner';

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  /** If it rejects, the sheet shows an error and stays open. */
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
}

/** Confirms a destructive action. */
export const ConfirmSheet: FC<ConfirmSheetProps> = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const {runAction, isPending, hasFailed} = useAsyncAction(onConfirm);
  return (
    <QuestionSheet title={title} message={message}>
      {hasFailed && <WriteFailureBanner />}
      <Button label={confirmLabel} variant="danger" isBusy={isPending} onPress={runAction} />
      <Button label="Cancel" variant="tonal" onPress={onCancel} />
    </QuestionSheet>
  );
};
