import type {FC} from 'react';
import {Banner} from '../../components/layout/Banner';
import {selectUnreadableRecordCount} from '../../core/library.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {formatCount} from '../../utils/formatCount';

export const UnreadableRecordsBanner: FC = () => {
  const recordCount = useAppSelector(selectUnreadableRecordCount);
  return (
    recordCount > 0 && (
      <Banner
        tone="warning"
        message={`${formatCount(recordCount, 'piece')} of saved work couldn’t be opened. Nothing was deleted, and the rest is here.`}
      />
    )
  );
};
