import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import { CODE_STATES, type CodeState } from '@/lib/codes/descriptions';

export function CodeStateTag({ state }: { state: CodeState }): ReactNode {
  const { i18n } = useLingui();
  const { label, tone } = CODE_STATES[state];
  return <Tag label={i18n.t(label)} tone={tone} />;
}
