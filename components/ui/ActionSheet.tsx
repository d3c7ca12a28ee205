import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActionAfterClose } from '@/hooks/app/useActionAfterClose';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  onPress(): void;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose(): void;
  title?: string;
  actions: SheetAction[];
}

/** A menu or a single choice. The action runs after the sheet has closed, so it can open another. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeAndRun, handleClosed } = useActionAfterClose(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onClosed={handleClosed}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              action.icon && (
                <IconCircle
                  icon={action.icon}
                  tone={action.isDestructive ? 'danger' : 'accent'}
                  size={36}
                />
              )
            }
            trailing={action.isSelected && <Icon name="checkmark-circle" color="accent" />}
            onPress={() => closeAndRun(action.onPress)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
