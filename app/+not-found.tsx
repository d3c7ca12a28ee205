import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t`This page doesn't exist`}
        message={t`The link may be old or incomplete.`}
        action={{ label: t`Browse courses`, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
