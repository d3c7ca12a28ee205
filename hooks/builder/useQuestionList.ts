import { useMemo, useState } from 'react';
import { moveItem } from '@/lib/arrays';
import { createQuestion, isQuestionBlank, type QuestionForm } from '@/lib/builder/quiz-form';
import type { QuizFormState } from './useQuizForm';

/** What the list scrolls to. Each request is a new object, so repeating one scrolls again. */
interface ScrollTarget {
  /** Absent for the top of the list. */
  questionKey?: string;
}

export interface QuestionActions {
  expand(key: string): void;
  collapse(): void;
  showTitle(): void;
  add(marks?: number): void;
  /** Blank questions make way for `questions`. */
  append(questions: QuestionForm[]): void;
  update(key: string, changes: Partial<QuestionForm>): void;
  duplicate(question: QuestionForm, index: number): void;
  move(question: QuestionForm, fromIndex: number, toIndex: number): void;
  remove(key: string): void;
}

export interface QuestionListState {
  expandedKey?: string;
  scrollTarget?: ScrollTarget;
  /** Its identity is stable, so typing re-renders only the question being edited. */
  actions: QuestionActions;
}

export function useQuestionList({ form, updateForm }: QuizFormState): QuestionListState {
  const [expandedKey, setExpandedKey] = useState(() => form.questions.find(isQuestionBlank)?.key);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();

  const actions = useMemo<QuestionActions>(() => {
    function updateQuestions(update: (questions: QuestionForm[]) => QuestionForm[]): void {
      updateForm(({ questions }) => ({ questions: update(questions) }));
    }
    function expand(key: string): void {
      setExpandedKey(key);
      setScrollTarget({ questionKey: key });
    }
    return {
      expand,
      collapse: () => setExpandedKey(undefined),
      showTitle: () => setScrollTarget({}),
      add(marks = 1) {
        const question = createQuestion({ marks });
        updateQuestions((questions) => [...questions, question]);
        expand(question.key);
      },
      append(newQuestions) {
        updateQuestions((questions) => [
          ...questions.filter((question) => !isQuestionBlank(question)),
          ...newQuestions,
        ]);
        setExpandedKey(undefined);
        setScrollTarget({ questionKey: newQuestions[0]?.key });
      },
      update(key, changes) {
        updateQuestions((questions) =>
          questions.map((question) =>
            question.key === key ? { ...question, ...changes } : question,
          ),
        );
      },
      duplicate(question, index) {
        const copy = createQuestion(question);
        updateQuestions((questions) => moveItem([...questions, copy], questions.length, index + 1));
        expand(copy.key);
      },
      move(question, fromIndex, toIndex) {
        updateQuestions((questions) => moveItem(questions, fromIndex, toIndex));
        expand(question.key);
      },
      remove(key) {
        updateQuestions((questions) => questions.filter((question) => question.key !== key));
      },
    };
  }, [updateForm]);

  return { expandedKey, scrollTarget, actions };
}
