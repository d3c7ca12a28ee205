import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { NumberCircle } from '@/components/ui/NumberCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SETUP_STEPS, type SetupProgress, type SetupStep } from '@/lib/editor/setup-progress';
import { formatFraction } from '@/lib/format/numbers';

interface StepContent {
  title: MessageDescriptor;
  hint: MessageDescriptor;
  getPath(courseId: string | undefined): string;
}

const STEP_CONTENT: Record<SetupStep, StepContent> = {
  course: {
    title: msg`Create your course`,
    hint: msg`Give it a title, a subject and a cover.`,
    getPath: () => '/teacher/courses/new',
  },
  lecture: {
    title: msg`Upload the first lecture`,
    hint: msg`Make it free, so students can try your teaching.`,
    getPath: (courseId) => `/teacher/courses/${courseId}/upload`,
  },
  publish: {
    title: msg`Publish the course`,
    hint: msg`It then appears to everyone in the course list.`,
    getPath: (courseId) => `/teacher/courses/${courseId}`,
  },
  codes: {
    title: msg`Create subscription codes`,
    hint: msg`Each code unlocks the course for one student.`,
    getPath: (courseId) => `/teacher/courses/${courseId}/codes`,
  },
};

/** Leads a new teacher to a published course that students can join. */
export function SetupGuide({ courseId, completedSteps }: SetupProgress): ReactNode {
  const { t, i18n } = useLingui();
  const nextStep = SETUP_STEPS.find((step) => !completedSteps.includes(step));
  if (!nextStep) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <AppText role="heading" variant="heading" className="flex-1">
          {t`Your first course in four steps`}
        </AppText>
        <AppText weight="bold" color="accent">
          {formatFraction(completedSteps.length, SETUP_STEPS.length)}
        </AppText>
      </View>
      <ProgressBar percentage={(100 * completedSteps.length) / SETUP_STEPS.length} />
      <View>
        {SETUP_STEPS.map((step, index) => {
          const isCompleted = completedSteps.includes(step);
          const { title, hint } = STEP_CONTENT[step];
          return (
            <ListRow
              key={step}
              title={i18n.t(title)}
              titleColor={isCompleted ? 'textMuted' : 'text'}
              subtitle={isCompleted ? undefined : i18n.t(hint)}
              leading={
                isCompleted ? (
                  <IconCircle icon="checkmark" tone="success" size={32} />
                ) : (
                  <NumberCircle value={index + 1} isFilled={step === nextStep} />
                )
              }
            />
          );
        })}
      </View>
      <Button
        label={i18n.t(STEP_CONTENT[nextStep].title)}
        onPress={() => router.navigate(STEP_CONTENT[nextStep].getPath(courseId))}
      />
    </Card>
  );
}
