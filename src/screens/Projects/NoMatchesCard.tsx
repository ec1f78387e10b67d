import SearchX from 'lucide-react-native/icons/search-x';
import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyStateCard} from '../../components/projects/EmptyStateCard';

interface NoMatchesCardProps {
  query: string;
  onClearPress: () => void;
}

export const NoMatchesCard: FC<NoMatchesCardProps> = ({query, onClearPress}) => (
  <EmptyStateCard
    icon={SearchX}
    title="No matches"
    message={`No project has “${query.trim()}” in its name.`}>
    <Button label="Show all projects" variant="tonal" onPress={onClearPress} />
  </EmptyStateCard>
);
