import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchField: FC<SearchFieldProps> = ({label, query, onChangeQuery}) => (
  <TextField
    label={label}
    isLabelHidden
    placeholder={label}
    value={query}
    onChangeText={onChangeQuery}
    autoCorrect={false}
    enterKeyHint="search"
    leading={<Search size={sizes.smallIcon} color={colors.textSecondary} />}
    trailing={
      query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            label="Clear search"
            color={colors.textSecondary}
            onPress={() => onChangeQuery('')}
          />
        </View>
      )
    }
  />
);

const styles = StyleSheet.create({
  clearButton: {marginRight: -spacing.md},
});
