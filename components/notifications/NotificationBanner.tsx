import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { useOpenLink } from '@/hooks/notifications/useOpenLink';
import { playSelectionHaptic } from '@/lib/haptics';
import { removeBanners } from '@/lib/notifications/banners';
import { getAlertLink } from '@/lib/notifications/links';
import { describeAlert } from '@/lib/notifications/text';
import type { Alert } from '@/lib/notifications/types';
import { TYPE_ICONS } from './type-icons';

/** An alert over the top of the screen. A tap opens it and a swipe up dismisses it. */
export function NotificationBanner({ alert }: { alert: Alert }): ReactNode {
  const { t, i18n } = useLingui();
  const insets = useSafeAreaInsets();
  const openLink = useOpenLink();
  const { title, subtitle, body } = describeAlert(i18n, alert);
  const icon = alert.kind === 'single' ? TYPE_ICONS[alert.notification.type] : 'notifications';

  useEffect(() => {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  const dismissBanner = (): void => removeBanners(({ id }) => id === alert.id);
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(dismissBanner);

  function handlePress(): void {
    openLink(getAlertLink(alert));
    dismissBanner();
  }

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeInUp}
        exiting={FadeOutUp}
        style={{ position: 'absolute', top: insets.top + 2, start: 8, end: 8 }}
      >
        <View
          className="flex-row items-center rounded-card border border-accent bg-surfaceRaised pe-1"
          style={{ boxShadow: '0 8px 28px rgba(0,0,0,0.28)' }}
        >
          <Pressable
            role="button"
            onPress={handlePress}
            className="flex-1 flex-row items-center gap-3 py-3 ps-3 active:opacity-70"
          >
            <IconCircle icon={icon} tone="primary" />
            <View className="flex-1">
              <AppText weight="bold" numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="caption" numberOfLines={2}>
                {body}
              </AppText>
              {subtitle ? (
                <AppText variant="small" color="textMuted" numberOfLines={1}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </Pressable>
          <IconButton
            icon="close"
            variant="plain"
            color="textMuted"
            label={t`Dismiss notification`}
            onPress={dismissBanner}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
