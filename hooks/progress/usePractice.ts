import { useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import { playResultHaptic } from '@/lib/haptics';
import type { IncorrectAnswersQuery } from './useProgressQueries';

/** The next page is requested when this many loaded questions are left. */
const PREFETCH_QUESTION_COUNT = 5;

type Question = Schemas['IncorrectAnswer'];

export interface Practice {
  /** Undefined when no loaded question is left. */
  question: Question | undefined;
  questionIndex: number;
  questionCount: number;
  chosenIndex: number | undefined;
  correctCount: number;
  chooseOption(optionIndex: number): void;
  showNextQuestion(): void;
  restartPractice(): void;
}

/** Steps through the missed questions. Nothing is sent or stored, so no attempt is created. */
export function usePractice(query: IncorrectAnswersQuery): Practice {
  // Tracked by id and not by index, so a refreshed list cannot repeat or skip a question.
  const [finished, setFinished] = useState<{ id: string; isCorrect: boolean }[]>([]);
  const [choice, setChoice] = useState<{ question: Question; optionIndex: number }>();

  const pages = query.data?.pages ?? [];
  const finishedIds = new Set(finished.map(({ id }) => id));
  const remaining = pages.flatMap((page) => page.items).filter(({ id }) => !finishedIds.has(id));
  const question = choice?.question ?? remaining[0];

  return {
    question,
    questionIndex: finished.length,
    questionCount: Math.max(pages[0]?.totalCount ?? 0, finished.length + 1),
    chosenIndex: choice?.optionIndex,
    correctCount: finished.filter(({ isCorrect }) => isCorrect).length,
    chooseOption(optionIndex) {
      if (!question) return;
      playResultHaptic(optionIndex === question.correctIndex);
      setChoice({ question, optionIndex });
      if (remaining.length <= PREFETCH_QUESTION_COUNT && query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    showNextQuestion() {
      if (!choice) return;
      const { id, correctIndex } = choice.question;
      setFinished([...finished, { id, isCorrect: choice.optionIndex === correctIndex }]);
      setChoice(undefined);
    },
    restartPractice: () => setFinished([]),
  };
}
