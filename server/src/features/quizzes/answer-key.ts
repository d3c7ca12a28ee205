export interface KeyedOptions {
  options: string[];
  correctIndex: number;
}

/**
 * The index in `options` of the correct option of `question`. It is undefined unless `options` are
 * the same texts, in any order, and the order or the text identifies that option.
 */
export function mapCorrectIndex(question: KeyedOptions, options: string[]): number | undefined {
  if (JSON.stringify(options) === JSON.stringify(question.options)) return question.correctIndex;
  if (JSON.stringify(options.toSorted()) !== JSON.stringify(question.options.toSorted())) {
    return undefined;
  }
  const correctText = question.options[question.correctIndex];
  const indexes = options.flatMap((text, index) => (text === correctText ? [index] : []));
  return indexes.length === 1 ? indexes[0] : undefined;
}

/** Whether `edited` offers the same options as `stored` and marks another one as correct. */
export function isKeyCorrection(stored: KeyedOptions, edited: KeyedOptions): boolean {
  const correctIndex = mapCorrectIndex(edited, stored.options);
  return correctIndex !== undefined && correctIndex !== stored.correctIndex;
}
