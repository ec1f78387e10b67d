import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import {useCallback, useState, type FC} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ProjectMenuSheet, type ProjectMenuStep} from '../../components/projects/ProjectMenuSheet';
import {SheetHost} from '../../components/sheets/SheetHost';
import {selectProject} from '../../core/library.slice';
import type {Item} from '../../domain/item';
import {useAppSelector} from '../../hooks/useAppStore';
import {ROUTES, type RootScreenProps} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {AddItemSheet} from './AddItemSheet';
import {ItemGrid} from './ItemGrid';
import {ItemMenuSheet} from './ItemMenuSheet';

type Sheet =
  {kind: 'addItem'} | {kind: 'projectMenu'; step: ProjectMenuStep} | {kind: 'itemMenu'; item: Item};

export const ProjectDetailScreen: FC<RootScreenProps<'ProjectDetail'>> = ({navigation, route}) => {
  const {projectId} = route.params;
  const project = useAppSelector(state => selectProject(state, projectId));
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const closeSheet = () => setSheet(null);
  const closeScreen = () => navigation.goBack();
  const openProjectMenu = (step: ProjectMenuStep) => setSheet({kind: 'projectMenu', step});
  const openItemMenu = useCallback((item: Item) => setSheet({kind: 'itemMenu', item}), []);

  // After its project is deleted, the screen stays mounted until it has been popped.
  if (!project) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader
        title={project.name}
        onBackPress={closeScreen}
        onRenamePress={() => openProjectMenu('rename')}>
        <IconButton
          icon={Share}
          label="Share project"
          color={colors.textOnDark}
          onPress={() => navigation.navigate(ROUTES.projectReport, {projectId})}
        />
        <IconButton
          icon={EllipsisVertical}
          label="Project options"
          color={colors.textOnDark}
          onPress={() => openProjectMenu('menu')}
        />
      </ScreenHeader>
      <ItemGrid
        project={project}
        onAddPress={() => setSheet({kind: 'addItem'})}
        onDetailsPress={() => openProjectMenu('details')}
        onItemMenuPress={openItemMenu}
      />
      {sheet && (
        <SheetHost onClose={closeSheet}>
          {sheet.kind === 'addItem' && <AddItemSheet projectId={projectId} onClose={closeSheet} />}
          {sheet.kind === 'itemMenu' && <ItemMenuSheet item={sheet.item} onClose={closeSheet} />}
          {sheet.kind === 'projectMenu' && (
            <ProjectMenuSheet
              project={project}
              initialStep={sheet.step}
              onClose={closeSheet}
              onDeleted={closeScreen}
            />
          )}
        </SheetHost>
      )}
    </Screen>
  );
};
