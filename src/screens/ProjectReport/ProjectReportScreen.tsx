import FileText from 'lucide-react-native/icons/file-text';
import {useContext, useState, type FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button} from '../../components/controls/Button';
import {PreviewPanel} from '../../components/export/sheet/PreviewPanel';
import {SheetScreen} from '../../components/export/sheet/SheetScreen';
import {EmptyState} from '../../components/layout/EmptyState';
import {SheetBody} from '../../components/sheets/SheetBody';
import {SheetContext} from '../../components/sheets/SheetContext';
import {selectProject} from '../../core/library.slice';
import type {Project} from '../../domain/project';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {readReportItems} from './readReportItems';
import {ReportSheet} from './ReportSheet';
import {UnreadableItemsSheet} from './UnreadableItemsSheet';

const LoadingSheet: FC = () => (
  <SheetBody title="Share project" isScrollable={false}>
    <PreviewPanel>
      <ActivityIndicator aria-label="Loading the project" size="large" color={colors.primary} />
    </PreviewPanel>
  </SheetBody>
);

const NoItemsSheet: FC = () => {
  const {requestClose} = useContext(SheetContext);
  return (
    <SheetBody
      title="Share project"
      footer={<Button label="Back to the project" onPress={requestClose} />}>
      <EmptyState
        icon={FileText}
        title="Nothing to share yet"
        message="Add some work to this project, then send it all as one PDF or spreadsheet."
      />
    </SheetBody>
  );
};

interface ReportLoaderProps {
  project: Project;
}

const ReportLoader: FC<ReportLoaderProps> = ({project}) => {
  const dispatch = useAppDispatch();
  const items = useAsyncValue(() => dispatch(readReportItems(project.id)));
  const [shouldSkipUnreadable, setShouldSkipUnreadable] = useState(false);

  if (items.status !== 'loaded') {
    return <LoadingSheet />;
  }
  if (items.value.unreadableItems.length > 0 && !shouldSkipUnreadable) {
    return (
      <UnreadableItemsSheet
        {...items.value}
        onRetry={items.retryLoad}
        onSkip={() => setShouldSkipUnreadable(true)}
      />
    );
  }
  if (items.value.readableItems.length === 0) {
    return <NoItemsSheet />;
  }
  return <ReportSheet project={project} {...items.value} />;
};

export const ProjectReportScreen: FC<RootScreenProps<typeof ROUTES.projectReport>> = ({route}) => {
  const project = useAppSelector(state => selectProject(state, route.params.projectId));
  return <SheetScreen>{project && <ReportLoader project={project} />}</SheetScreen>;
};
