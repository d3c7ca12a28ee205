import type { ReactNode } from 'react';
import type { OptionState } from '@/components/quiz/OptionButton';
import { QuestionForm } from '@/components/quiz/QuestionForm';
import { QuestionSteps } from '@/components/quiz/QuestionSteps';
import { Tag } from '@/components/ui/Tag';
import type { Practice } from '@/hooks/progress/usePractice';
import type { Schemas } from '@/lib/api/types';

export interface PracticeProps {
  practice: Practice;
  question: Schemas['IncorrectAnswer'];
}

export function PracticeQuestion({ practice, question }: PracticeProps): ReactNode {
  const { questionIndex, questionCount, chosenIndex } = practice;

  function getOptionState(optionIndex: number): OptionState {
    if (chosenIndex === undefined) return 'idle';
    if (optionIndex === question.correctIndex) return 'correct';
    return optionIndex === chosenIndex ? 'incorrect' : 'idle';
  }

  return (
    <>
      <QuestionSteps
        questionIndex={questionIndex}
        answeredFlags={Array.from({ length: questionCount }, (_, index) => index < questionIndex)}
      >
        <Tag label={question.quizTitle} />
      </QuestionSteps>
      <QuestionForm
        question={question}
        getOptionState={getOptionState}
        onChoose={practice.chooseOption}
        isDisabled={chosenIndex !== undefined}
      />
    </>
  );
}
