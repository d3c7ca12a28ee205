import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Schemas } from '../api/types';
import { getScoreTone } from '../theme/tones';

export function isAnsweredCorrectly(question: Schemas['GradedQuestion']): boolean {
  return question.chosenIndex === question.correctIndex;
}

export function getResultHeadline(result: Schemas['AttemptResult']): MessageDescriptor {
  if (result.score === result.maxScore) return msg`Full marks!`;
  if (result.isPersonalBest) return msg`Your best yet!`;
  switch (getScoreTone(result.percentage)) {
    case 'success':
      return msg`Great result!`;
    case 'warning':
      return msg`Good effort`;
    default:
      return msg`Review and try again`;
  }
}
