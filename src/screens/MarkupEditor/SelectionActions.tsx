import Pencil from 'lucide-react-native/icons/pencil';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {LastReadingBanner} from '../../components/lengthEntry/LastReadingBanner';
import {LengthInputButtons} from '../../components/lengthEntry/LengthInputButtons';
import {AppText} from '../../components/text/AppText';
import {colors} from '../../theme/colors';
import {TOOL_DETAILS} from './markupTools';
import type {MarkupEditorState} from './useMarkupEditor';

interface SelectionActionsProps {
  editor: MarkupEditorState;
}

/** An unused laser reading, or else the selected shape's actions, or else the tool's hint. */
export const SelectionActions: FC<SelectionActionsProps> = ({editor}) => {
  const {laser, selectedShape, readingTarget, openSheet} = editor;

  if (laser.lastReading) {
    return (
      <LastReadingBanner
        laser={laser}
        lengthUnit={editor.lengthUnit}
        noTargetHint={readingTarget ? undefined : 'Draw or tap a line to use it'}
      />
    );
  }
  if (readingTarget) {
    return (
      <LengthInputButtons
        laser={laser}
        size="medium"
        onEnterManually={() => openSheet({kind: 'readingValue', shape: readingTarget})}
      />
    );
  }
  if (selectedShape) {
    return (
      <Button
        label="Edit note"
        icon={Pencil}
        variant="tonal"
        size="medium"
        onPress={() => openSheet({kind: 'note', shape: selectedShape})}
      />
    );
  }
  return (
    <AppText variant="captionMedium" color={colors.textSecondary} style={styles.hint}>
      {TOOL_DETAILS[editor.tool].hint}
    </AppText>
  );
};

const styles = StyleSheet.create({
  hint: {textAlign: 'center'},
});
