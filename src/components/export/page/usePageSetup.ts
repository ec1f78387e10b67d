import {useMemo} from 'react';
import {selectSettings} from '../../../core/settings.slice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useServices} from '../../../hooks/useServices';
import {getPaper} from '../../../services/export/paper';
import type {PageSetup} from './createPages';

export function usePageSetup(): PageSetup {
  const {locale} = useServices();
  const settings = useAppSelector(selectSettings);
  return useMemo(
    () => ({
      paper: getPaper(locale.getCountryCode()),
      settings,
      exportedAt: new Date().toISOString(),
    }),
    [locale, settings],
  );
}
