import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {openEditorSession, type EditorSession} from '../../core/editor.thunks';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemContent} from '../../domain/item';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import type {EditorParams} from '../../navigation/routes';
import {UnreadableRecordError} from '../../services/storage/recordCodec';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {ErrorScreen} from '../layout/ErrorScreen';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

interface EditorLoaderProps<Content extends ItemContent> {
  params: EditorParams;
  /** The content of a new item. */
  emptyContent: Content;
  isDark?: boolean;
  children: (session: EditorSession<Content>) => ReactNode;
}

/** Loads an item's content and draft, then renders its editor. */
export const EditorLoader = <Content extends ItemContent>({
  params,
  emptyContent,
  isDark,
  children,
}: EditorLoaderProps<Content>): ReactNode => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const session = useAsyncValue(() => dispatch(openEditorSession(params, emptyContent)));

  switch (session.status) {
    case 'loading':
      return (
        <Screen isDark={isDark}>
          <ScreenHeader
            title={ADD_ONS_BY_ITEM_TYPE[emptyContent.type].name}
            onBackPress={() => navigation.goBack()}
          />
          <ActivityIndicator
            aria-label="Opening"
            color={colors.textOnDark}
            style={styles.spinner}
          />
        </Screen>
      );
    case 'failed':
      return (
        <ErrorScreen
          title="Couldn’t open this item"
          message={
            session.error instanceof UnreadableRecordError
              ? 'It is damaged, or was saved by a newer version of Chalkline. It has been left as it is.'
              : 'The phone’s storage didn’t respond. Nothing has been changed.'
          }>
          <Button label="Retry" onPress={session.retryLoad} />
          <Button label="Back" variant="tonal" onPress={() => navigation.goBack()} />
        </ErrorScreen>
      );
    case 'loaded':
      return children(session.value);
  }
};

const styles = StyleSheet.create({
  spinner: {marginTop: 3 * spacing.xl},
});
