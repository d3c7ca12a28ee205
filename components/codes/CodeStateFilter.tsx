import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { Schemas } from '@/lib/api/types';
import { CODE_STATES, type CodeState } from '@/lib/codes/descriptions';
import { appendCount } from '@/lib/format/numbers';

const FILTERS = [undefined, 'active', 'unused', 'revoked', 'expired'] as const;

interface CodeStateFilterProps {
  counts: Schemas['CodeCounts'] | undefined;
  value: CodeState | undefined;
  onChange(state: CodeState | undefined): void;
}

export function CodeStateFilter({ counts, value, onChange }: CodeStateFilterProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <ChipRow>
      {FILTERS.map((state) => {
        const label = state ? i18n.t(CODE_STATES[state].label) : t`All`;
        return (
          <Chip
            key={label}
            label={appendCount(label, counts?.[state ?? 'all'])}
            isSelected={state === value}
            onPress={() => onChange(state)}
          />
        );
      })}
    </ChipRow>
  );
}
