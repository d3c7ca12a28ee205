import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSubjects } from '@/hooks/courses/useCatalogue';

interface SubjectChipsProps {
  /** Empty for every subject. */
  value: string;
  onChange(subject: string): void;
}

export function SubjectChips({ value, onChange }: SubjectChipsProps): ReactNode {
  const { t } = useLingui();
  const subjects = useSubjects();
  if (subjects.length < 2 && value === '') return null;
  return (
    <ChipRow>
      {['', ...subjects].map((subject) => (
        <Chip
          key={subject}
          label={subject || t`All`}
          isSelected={subject === value}
          onPress={() => onChange(subject)}
        />
      ))}
    </ChipRow>
  );
}
