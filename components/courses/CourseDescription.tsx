import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

const COLLAPSED_LINE_COUNT = 3;
/** More text than COLLAPSED_LINE_COUNT lines hold on a phone. */
const LONG_TEXT_LENGTH = 220;

export function CourseDescription({ text }: { text: string }): ReactNode {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > LONG_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Button
          variant="link"
          label={isExpanded ? t`Show less` : t`Show more`}
          onPress={() => setIsExpanded(!isExpanded)}
          className="self-start"
        />
      )}
    </>
  );
}
