import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Schemas } from '@/lib/api/types';
import { describeScores } from '@/lib/progress/chart-text';
import { ScoreChart } from './ScoreChart';

interface CourseScoresProps {
  points: Schemas['ScorePoint'][];
  quizId: string | undefined;
  onQuizChange(quizId: string | undefined): void;
}

/** A course's chart, with a filter by quiz. */
export function CourseScores({ points, quizId, onQuizChange }: CourseScoresProps): ReactNode {
  const { t, i18n } = useLingui();
  const quizTitles = new Map(points.map((point) => [point.quizId, point.quizTitle]));
  const shownPoints = quizId ? points.filter((point) => point.quizId === quizId) : points;

  return (
    <>
      {quizTitles.size > 1 && (
        <ChipRow>
          <Chip
            label={t`All quizzes`}
            isSelected={!quizId}
            onPress={() => onQuizChange(undefined)}
          />
          {[...quizTitles].map(([id, title]) => (
            <Chip
              key={id}
              label={title}
              isSelected={id === quizId}
              onPress={() => onQuizChange(id)}
            />
          ))}
        </ChipRow>
      )}
      {shownPoints.length > 0 && (
        <Card className="p-4">
          <AppText role="heading" variant="label">{t`Scores over time`}</AppText>
          <AppText variant="caption" color="textMuted" className="pb-1">
            {describeScores(i18n, shownPoints)}
          </AppText>
          <ScoreChart points={shownPoints} />
        </Card>
      )}
    </>
  );
}
