import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { resolveApiUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/bidi';
import { formatDay } from '@/lib/format/dates';
import { formatClock } from '@/lib/format/numbers';
import { describeFailureReason } from '@/lib/uploads/failure-messages';

interface OwnReelCardProps {
  reel: Schemas['Reel'];
  onDelete(): void;
}

export function OwnReelCard({ reel, onDelete }: OwnReelCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const statusTags = {
    uploading: { label: t`Uploading`, tone: 'accent' },
    processing: { label: t`Processing`, tone: 'warning' },
    ready: { label: t`Ready`, tone: 'success' },
    failed: { label: t`Failed`, tone: 'danger' },
  } as const;

  return (
    <Card className="flex-row items-center gap-3 p-2.5">
      <View className="h-24 w-16 items-center justify-center overflow-hidden rounded-xl bg-accentSurface">
        <Icon name="videocam-outline" color="accent" />
        {reel.status === 'ready' && (
          <Image source={resolveApiUrl(reel.posterUrl)} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View className="flex-1 items-start gap-1">
        <AppText weight="semibold" numberOfLines={2}>
          {reel.caption || t`No caption`}
        </AppText>
        <AppText variant="caption" color={reel.status === 'failed' ? 'danger' : 'textMuted'}>
          {reel.status === 'failed'
            ? describeFailureReason(i18n, reel.failureReason)
            : joinDetails(i18n, [
                formatDay(i18n, reel.createdAt),
                reel.durationSec !== null && formatClock(reel.durationSec),
              ])}
        </AppText>
        <Tag {...statusTags[reel.status]} />
      </View>
      <IconButton
        icon="trash-outline"
        label={t`Delete reel`}
        variant="plain"
        color="danger"
        onPress={onDelete}
      />
    </Card>
  );
}
