import type {FC, ReactNode} from 'react';
import {colors} from '../../theme/colors';
import {AppText} from '../text/AppText';
import {SheetBody} from './SheetBody';

interface QuestionSheetProps {
  title: string;
  message: string;
  /** One button per answer. */
  children: ReactNode;
}

export const QuestionSheet: FC<QuestionSheetProps> = ({title, message, children}) => (
  <SheetBody title={title} footer={children}>
    <AppText color={colors.textSecondary}>{message}</AppText>
  </SheetBody>
);
