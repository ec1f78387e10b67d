import {useCallback} from 'react';
import {ROUTES} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';

/** Returns a function with a stable identity that opens Project detail. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    projectId => navigation.navigate(ROUTES.projectDetail, {projectId}),
    [navigation],
  );
}
