import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';

interface SecondaryButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A button in the row above a panel's main actions. */
export const SecondaryButton: FC<SecondaryButtonProps> = props => (
  <Button variant="outline" size="medium" style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  button: {...buttonRowStyles.button, flexShrink: 0},
});
