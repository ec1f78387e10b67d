import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../components/layout/Divider';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {SheetBody} from '../../components/sheets/SheetBody';
import {AppText} from '../../components/text/AppText';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {HELP_TOPICS} from './helpTopics';

/** Lists the supported families. Pressing one expands its instructions. */
export const HelpSheet: FC = () => {
  const [expandedTitle, setExpandedTitle] = useState<string | null>(null);
  return (
    <SheetBody title="Supported tools">
      <AppText color={colors.textSecondary}>
        Connect here, not in your phone’s Bluetooth settings. Close the maker’s app first: a tool
        takes one connection at a time.
      </AppText>
      <View>
        {HELP_TOPICS.map(({title, models, instructions, icon, tone}) => {
          const isExpanded = title === expandedTitle;
          const Chevron = isExpanded ? ChevronUp : ChevronDown;
          return (
            <View key={title}>
              <Divider />
              <ListRow
                title={title}
                subtitle={models}
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={<Chevron color={colors.textSecondary} />}
                onPress={() => setExpandedTitle(isExpanded ? null : title)}
              />
              {isExpanded && <AppText style={styles.instructions}>{instructions}</AppText>}
            </View>
          );
        })}
      </View>
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  instructions: {paddingBottom: spacing.md},
});
