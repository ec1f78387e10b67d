import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {NewProjectSheet} from '../../components/sheets/NewProjectSheet';
import {SheetHost} from '../../components/sheets/SheetHost';
import {AppText} from '../../components/text/AppText';
import {selectRecoveredDrafts} from '../../core/library.slice';
import type {Draft} from '../../domain/item';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOpenProject} from '../../hooks/useOpenProject';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {AddOnGrid} from './AddOnGrid';
import {DiscardDraftSheet} from './DiscardDraftSheet';
import {HomeHeader} from './HomeHeader';
import {RecentProjects} from './RecentProjects';
import {RecoveredDraftCard} from './RecoveredDraftCard';
import {UnreadableRecordsBanner} from './UnreadableRecordsBanner';

type Sheet = {kind: 'newProject'} | {kind: 'discardDraft'; draft: Draft};

export const HomeScreen: FC = () => {
  const navigation = useAppNavigation();
  const openProject = useOpenProject();
  const {isNarrow} = useScreenSizeClass();
  const drafts = useAppSelector(selectRecoveredDrafts);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const closeSheet = () => setSheet(null);
  const openSettings = () => navigation.navigate(ROUTES.settings);
  const handleProjectCreated = (projectId: string) => {
    closeSheet();
    openProject(projectId);
  };

  return (
    <Screen>
      <HomeHeader onSettingsPress={openSettings} />
      <ScrollView contentContainerStyle={styles.content}>
        {!isNarrow && (
          <AppText role="heading" variant="title" color={colors.textOnDark} style={styles.prompt}>
            What are you measuring?
          </AppText>
        )}
        <UnreadableRecordsBanner />
        {drafts.map(draft => (
          <RecoveredDraftCard
            key={draft.itemId}
            draft={draft}
            onDiscardPress={() => setSheet({kind: 'discardDraft', draft})}
          />
        ))}
        <AddOnGrid onSettingsPress={openSettings} />
        <RecentProjects onCreatePress={() => setSheet({kind: 'newProject'})} />
      </ScrollView>
      {sheet && (
        <SheetHost onClose={closeSheet}>
          {sheet.kind === 'newProject' ? (
            <NewProjectSheet onCreated={handleProjectCreated} />
          ) : (
            <DiscardDraftSheet draft={sheet.draft} onClose={closeSheet} />
          )}
        </SheetHost>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md},
  prompt: {marginTop: spacing.sm, marginBottom: spacing.xs, marginLeft: spacing.md},
});
