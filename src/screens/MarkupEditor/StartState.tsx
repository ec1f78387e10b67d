import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PhotoSourceButtons} from '../../components/editor/PhotoSourceButtons';
import {BottomBar} from '../../components/layout/BottomBar';
import {AppText} from '../../components/text/AppText';
import {setMarkupPhoto} from '../../domain/markup/markupPhoto';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {StartIllustration} from './StartIllustration';
import type {MarkupEditorState} from './useMarkupEditor';

interface StartStateProps {
  editor: MarkupEditorState;
}

export const StartState: FC<StartStateProps> = ({editor}) => {
  const {isShort} = useScreenSizeClass();
  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StartIllustration width={isShort ? 150 : 260} lengthUnit={editor.lengthUnit} />
        <View>
          <AppText
            role="heading"
            variant={isShort ? 'heading' : 'title'}
            color={colors.textOnDark}
            style={styles.text}>
            Start with a photo
          </AppText>
          <AppText color={colors.textSecondaryOnDark} style={styles.text}>
            Then draw dimensions and notes straight onto it.
          </AppText>
        </View>
      </ScrollView>
      {!editor.isReadOnly && (
        <BottomBar>
          <PhotoSourceButtons
            itemId={editor.itemId}
            onPicked={(path, size) =>
              editor.editDocument(document => setMarkupPhoto(document, {path, size}))
            }
          />
        </BottomBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: 2 * spacing.xl,
  },
  text: {textAlign: 'center'},
});
