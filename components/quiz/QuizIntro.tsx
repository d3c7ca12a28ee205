import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { StatTiles } from '@/components/ui/StatTiles';
import type { Schemas } from '@/lib/api/types';
import { formatClock, formatCount } from '@/lib/format/numbers';
import { gradients } from '@/lib/theme/tokens';

const MAX_LARGE_TITLE_LENGTH = 40;

/** What a student should know before starting. */
export function QuizIntro({ quiz }: { quiz: Schemas['QuizOverview'] }): ReactNode {
  const { t } = useLingui();
  const { timeLimitSec } = quiz;
  return (
    <>
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ borderRadius: 20, overflow: 'hidden' }}
      >
        <View className="absolute -end-10 -top-16 h-44 w-44 rounded-full bg-white opacity-10" />
        <View className="flex-row items-center gap-4 p-5">
          <View className="flex-1">
            <AppText variant="caption" color="onPrimary" numberOfLines={1}>
              {quiz.courseTitle}
            </AppText>
            <AppText
              role="heading"
              variant={quiz.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              color="onPrimary"
            >
              {quiz.title}
            </AppText>
          </View>
          <View className="h-14 w-14 items-center justify-center rounded-full bg-white">
            <Icon name="document-text" size={26} color="primary" />
          </View>
        </View>
      </LinearGradient>
      <StatTiles
        stats={[
          { value: formatCount(quiz.questionCount), label: t`Questions` },
          { value: formatCount(quiz.maxScore), label: t`Total marks` },
          timeLimitSec === null
            ? { value: '∞', label: t`No time limit` }
            : { value: formatClock(timeLimitSec), label: t`Time limit`, isAccented: true },
        ]}
      />
      <Card>
        {timeLimitSec !== null && (
          <Rule
            icon="time-outline"
            text={t`The timer keeps running if you leave. When it ends, your answers are submitted.`}
          />
        )}
        <Rule
          icon="checkmark-done-outline"
          text={t`Each answer is saved on this device, even if the connection drops.`}
        />
        <Rule icon="refresh" text={t`Retake it as often as you like. Every result is kept.`} />
      </Card>
    </>
  );
}

export function QuizIntroSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-[74px] rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </>
  );
}

function Rule({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={20} color="accent" />
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
