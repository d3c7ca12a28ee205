import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface ConfirmSheetProps extends Pick<BottomSheetProps, 'isVisible' | 'onClose' | 'onClosed'> {
  icon: IconName;
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown above the buttons, such as an ErrorNotice. */
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <BottomSheet {...sheetProps}>
      <View className="items-center gap-2 py-1">
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={64} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t`Cancel`} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
