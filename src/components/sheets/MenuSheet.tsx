import type {LucideIcon} from 'lucide-react-native';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {colors, type Tone} from '../../theme/colors';
import {IconTile} from '../layout/IconTile';
import {ListRow} from '../layout/ListRow';
import {SheetBody} from './SheetBody';

export interface MenuOption {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  options: readonly MenuOption[];
  /** Shown above the options. */
  children?: ReactNode;
}

export const MenuSheet: FC<MenuSheetProps> = ({title, options, children}) => (
  <SheetBody title={title}>
    {children}
    <View>
      {options.map(({label, description, icon, tone, isDestructive, onPress}) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? colors.danger : colors.text}
          subtitle={description}
          leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
          onPress={onPress}
        />
      ))}
    </View>
  </SheetBody>
);
