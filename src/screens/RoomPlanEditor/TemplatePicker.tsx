import PenLine from 'lucide-react-native/icons/pen-line';
import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {UndoButtons} from '../../components/editor/UndoButtons';
import {BottomBar} from '../../components/layout/BottomBar';
import {Card} from '../../components/layout/Card';
import {LastReadingBanner} from '../../components/lengthEntry/LastReadingBanner';
import type {Point} from '../../domain/geometry/point';
import {
  getTemplateSketch,
  normalizeVertexOrder,
  ROOM_TEMPLATES,
  type RoomTemplate,
} from '../../domain/roomPlan/roomTemplates';
import {replaceSketch} from '../../domain/roomPlan/sketchEdits';
import {spacing} from '../../theme/metrics';
import {PanelHeading} from './panels/PanelHeading';
import {TransformButtons} from './panels/TransformButtons';
import {TemplateTile} from './TemplateTile';
import type {RoomPlanEditorState} from './useRoomPlanEditor';

const TEMPLATE_NAMES: Record<RoomTemplate, string> = {
  rectangle: 'Rectangle',
  lShape: 'L shape',
  uShape: 'U shape',
  tShape: 'T shape',
};

interface TemplatePickerProps {
  editor: RoomPlanEditorState;
}

/** The first step of a plan: a template, in any orientation, or Freehand. */
export const TemplatePicker: FC<TemplatePickerProps> = ({editor}) => {
  const [sketches, setSketches] = useState(() => ROOM_TEMPLATES.map(getTemplateSketch));

  const transformSketches = (transformPoint: (point: Point) => Point) =>
    setSketches(sketches.map(sketch => normalizeVertexOrder(sketch.map(transformPoint))));

  return (
    <>
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.tiles}>
          {ROOM_TEMPLATES.map((template, index) => (
            <TemplateTile
              key={template}
              label={TEMPLATE_NAMES[template]}
              sketch={sketches[index]}
              onPress={() => editor.editContent(content => replaceSketch(content, sketches[index]))}
            />
          ))}
        </ScrollView>
      </Card>
      <BottomBar>
        <LastReadingBanner
          laser={editor.laser}
          lengthUnit={editor.lengthUnit}
          noTargetHint="Pick a shape to use it"
        />
        <PanelHeading title="Pick a shape" subtitle="Lengths come next">
          <UndoButtons controls={editor} isRaised />
        </PanelHeading>
        <TransformButtons onTransform={transformSketches} />
        <Button
          label="Freehand"
          icon={PenLine}
          variant="tonal"
          onPress={() => editor.setMode('freehand')}
        />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1, marginHorizontal: spacing.md, marginBottom: spacing.sm, padding: spacing.sm},
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
  },
});
