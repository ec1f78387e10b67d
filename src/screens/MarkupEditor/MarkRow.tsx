import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Touchable} from '../../components/controls/Touchable';
import type {ListedMark} from '../../components/drawing/markup/listMarks';
import {getContrastColor} from '../../components/drawing/markup/markColors';
import {AppText} from '../../components/text/AppText';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {TOOL_DETAILS} from './markupTools';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkRowProps {
  editor: MarkupEditorState;
  mark: ListedMark;
}

export const MarkRow: FC<MarkRowProps> = ({editor, mark: {name, shape, reading}}) => {
  const Icon = TOOL_DETAILS[shape.kind].icon;
  const description = shape.text ?? reading?.label;
  const lengthText = reading && formatLength(reading.valueMm, editor.lengthUnit);

  const selectOnPhoto = () => {
    editor.selectTool('select');
    editor.selectShape(shape.id);
    editor.closeSheet();
  };

  const summary = (
    <>
      <View style={[styles.tile, {backgroundColor: shape.color}]}>
        <Icon size={sizes.smallIcon} color={getContrastColor(shape.color)} />
      </View>
      <View style={styles.fill}>
        <AppText variant="bodyMedium">{name}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {lengthText !== undefined && <LengthText variant="bodyStrong">{lengthText}</LengthText>}
    </>
  );

  if (editor.isReadOnly) {
    return (
      <View accessible style={styles.summary}>
        {summary}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, description, lengthText].filter(Boolean).join(', ')}
        accessibilityHint="Selects it on the photo"
        onPress={selectOnPhoto}
        style={[styles.summary, styles.fill]}>
        {summary}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${name}`}
        color={colors.textSecondary}
        onPress={() => editor.openSheet({kind: 'markMenu', shape})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: {flex: 1},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.border,
  },
});
