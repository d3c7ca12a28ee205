import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { ParsedQuestion, ParseError, ParseErrorReason } from '@/lib/builder/aiken';
import { isolateText } from '@/lib/format/bidi';
import { isolateFormulas } from '@/lib/format/user-text';

const MAX_EXCERPT_LENGTH = 40;

const REASON_MESSAGES: Record<ParseErrorReason, MessageDescriptor> = {
  missing_text: msg`The options have no question above them.`,
  too_few_options: msg`Put at least two lettered options under the question, each on its own line.`,
  too_many_options: msg`A question can have six options at most.`,
  option_order: msg`An option's letter is missing or out of order.`,
  empty_option: msg`One of the options is empty.`,
  missing_answer: msg`The answer line is missing, such as "ANSWER: B".`,
  unknown_answer: msg`The answer isn't one of the options.`,
};

/** One block of the pasted text: the question that was read, or why none was. */
export function PasteResult({ result }: { result: ParsedQuestion | ParseError }): ReactNode {
  const { t, i18n } = useLingui();

  if ('reason' in result) {
    const { lineNumber } = result;
    const [firstLine = ''] = result.source.split('\n');
    const excerpt = isolateText([...firstLine].slice(0, MAX_EXCERPT_LENGTH).join(''));
    return (
      <Notice
        message={`${t`Line ${lineNumber}: ${excerpt}`}\n${i18n.t(REASON_MESSAGES[result.reason])}`}
      />
    );
  }
  return (
    <Card className="gap-1 p-3">
      <AppText weight="semibold">{isolateFormulas(result.text)}</AppText>
      {result.options.map((option, index) => {
        const isCorrect = index === result.correctIndex;
        return (
          <View key={index} className="flex-row items-center gap-2">
            <Icon
              name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
              size={16}
              color={isCorrect ? 'success' : 'textMuted'}
            />
            <AppText
              variant="caption"
              color={isCorrect ? 'success' : 'textMuted'}
              className="flex-1"
            >
              {isolateFormulas(option)}
            </AppText>
            {isCorrect && <AppText variant="small" color="success">{t`Correct answer`}</AppText>}
          </View>
        );
      })}
    </Card>
  );
}
