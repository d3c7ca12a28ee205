// The server enforces the same limits. Lengths count Unicode code points.
export const MAX_TEXT_LENGTH = 2000;
export const MAX_OPTION_LENGTH = 500;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_QUESTION_COUNT = 200;
export const MAX_MARKS = 100;
export const MAX_TIME_LIMIT_MIN = 300;
