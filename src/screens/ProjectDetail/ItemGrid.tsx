import {useMemo, useState, type FC} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  FLOATING_BUTTON_CLEARANCE_PT,
  FloatingAddButton,
} from '../../components/projects/FloatingAddButton';
import {selectProjectItems} from '../../core/library.slice';
import type {Item, ItemType} from '../../domain/item';
import type {Project} from '../../domain/project';
import {useAppSelector} from '../../hooks/useAppStore';
import {spacing} from '../../theme/metrics';
import {ItemCard} from './ItemCard';
import {NoItemsState} from './NoItemsState';
import {ProjectDetailsCard} from './ProjectDetailsCard';
import {ProjectFigures} from './ProjectFigures';
import {TypeFilter} from './TypeFilter';

const INITIAL_ROW_COUNT = 4;

interface ItemGridProps {
  project: Project;
  onAddPress: () => void;
  onDetailsPress: () => void;
  /** Needs a stable identity, because the cards are memoised. */
  onItemMenuPress: (item: Item) => void;
}

/** A project's items, below its figures, details and type filter. */
export const ItemGrid: FC<ItemGridProps> = ({
  project,
  onAddPress,
  onDetailsPress,
  onItemMenuPress,
}) => {
  const insets = useSafeAreaInsets();
  const items = useAppSelector(state => selectProjectItems(state, project.id));
  const [selectedType, setSelectedType] = useState<ItemType | null>(null);
  const visibleItems = useMemo(
    () => (selectedType === null ? items : items.filter(item => item.type === selectedType)),
    [items, selectedType],
  );
  const hasItems = items.length > 0;
  // An empty state has an Add button of its own.
  const hasFloatingButton = visibleItems.length > 0;

  const handleAddPress = () => {
    // The filter could otherwise hide the new item.
    setSelectedType(null);
    onAddPress();
  };

  return (
    <>
      <FlatList
        data={visibleItems}
        renderItem={({item}) => <ItemCard item={item} onMenuPress={onItemMenuPress} />}
        numColumns={2}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <>
            {hasItems && <ProjectFigures items={items} />}
            <ProjectDetailsCard project={project} onEditPress={onDetailsPress} />
            {hasItems && <TypeFilter selectedType={selectedType} onChange={setSelectedType} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <NoItemsState filteredType={hasItems ? selectedType : null} onAddPress={handleAddPress} />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        contentContainerStyle={[
          styles.content,
          {
            paddingBottom:
              insets.bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE_PT : spacing.md),
          },
        ]}
      />
      {hasFloatingButton && (
        <FloatingAddButton label="Add" bottomInset={insets.bottom} onPress={handleAddPress} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.md},
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
  // Cancels the outer padding of the row's two cells.
  row: {marginHorizontal: -spacing.md / 2},
});
