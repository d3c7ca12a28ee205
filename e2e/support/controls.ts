import { translateMessage } from './capture';

/** The button whose name is the English `message` in the variant's language. */
export function getButton(scope, variant, message, { exact = true } = {}) {
  return scope.getByRole('button', { name: translateMessage(variant, message), exact });
}

/** Chooses the given option of each question in turn. Null skips a question. */
export async function answerQuestions(page, variant, optionIndexes) {
  for (const [index, optionIndex] of optionIndexes.entries()) {
    if (index > 0) await getButton(page, variant, 'Next').click();
    if (optionIndex !== null) await page.getByRole('radio').nth(optionIndex).click();
  }
}
