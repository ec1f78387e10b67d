import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SHAPE_KINDS} from '../../domain/markup/markupContent';
import type {Tool} from '../../domain/markup/startDrag';
import {TOOL_DETAILS} from './markupTools';
import {ToolButton} from './ToolButton';

const TOOLS = ['select', ...SHAPE_KINDS] as const;

interface ToolPickerProps {
  selectedTool: Tool;
  onSelect: (tool: Tool) => void;
}

export const ToolPicker = memo<ToolPickerProps>(({selectedTool, onSelect}) => (
  <View role="radiogroup" aria-label="Tool" style={styles.tools}>
    {TOOLS.map(tool => (
      <ToolButton
        key={tool}
        label={TOOL_DETAILS[tool].label}
        icon={TOOL_DETAILS[tool].icon}
        isSelected={tool === selectedTool}
        onPress={() => onSelect(tool)}
      />
    ))}
  </View>
));

const styles = StyleSheet.create({
  tools: {flexDirection: 'row'},
});
