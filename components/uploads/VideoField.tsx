import { useLingui } from '@lingui/react/macro';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/hooks/app/useTheme';
import type { FileField } from '@/hooks/uploads/useFileField';
import { joinDetails } from '@/lib/format/bidi';
import { formatClock } from '@/lib/format/numbers';
import { formatFileSize } from '@/lib/uploads/file-size';
import type { PickedFile } from '@/lib/uploads/pickers';
import { FieldError } from './FieldError';

interface VideoFieldProps {
  field: FileField;
  /** The limits, shown until a video is chosen. */
  hint: string;
  aspectRatio: number;
}

export function VideoField({ field, hint, aspectRatio }: VideoFieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      {field.file ? (
        <VideoPreview field={field} file={field.file} aspectRatio={aspectRatio} />
      ) : (
        <VideoPrompt field={field} hint={hint} />
      )}
      <FieldError message={field.error} />
    </View>
  );
}

function VideoPrompt({ field, hint }: { field: FileField; hint: string }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={t`Choose a video`}
      accessibilityHint={hint}
      aria-busy={field.isPicking}
      disabled={field.isPicking}
      onPress={field.pick}
      className={`min-h-52 items-center justify-center gap-1 rounded-card border-2 border-dashed bg-surface p-5 active:opacity-70 ${field.error ? 'border-danger' : 'border-accent'}`}
    >
      <View className="mb-2 h-16 justify-center">
        {field.isPicking ? (
          <ActivityIndicator size="large" color={colors.accent} />
        ) : (
          <IconCircle icon="videocam-outline" tone="primary" size={64} />
        )}
      </View>
      <AppText variant="heading" isCentered>
        {field.isPicking ? t`Opening the video…` : t`Choose a video`}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {hint}
      </AppText>
    </Pressable>
  );
}

function VideoPreview({
  field,
  file,
  aspectRatio,
}: Omit<VideoFieldProps, 'hint'> & { file: PickedFile }): ReactNode {
  const { t, i18n } = useLingui();
  const player = useVideoPlayer(file.uri);
  return (
    <Card className="overflow-hidden">
      <View className="bg-black" style={{ aspectRatio }}>
        <VideoView
          player={player}
          // An Android SurfaceView ignores the card's rounded corners.
          surfaceType="textureView"
          fullscreenOptions={{ enable: false }}
          style={{ width: '100%', height: '100%' }}
        />
      </View>
      <View className="px-4">
        <ListRow
          title={file.name || t`Your video`}
          subtitle={joinDetails(i18n, [
            file.durationSec > 0 && formatClock(file.durationSec),
            formatFileSize(file.sizeBytes),
          ])}
          trailing={
            <Button
              variant="link"
              label={t`Change`}
              isLoading={field.isPicking}
              onPress={field.pick}
            />
          }
        />
      </View>
    </Card>
  );
}
