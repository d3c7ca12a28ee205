import { type ReactNode, useState } from 'react';
import type { CodeChange } from '@/hooks/codes/useCodes';
import type { SubscriptionCode } from '@/lib/codes/descriptions';
import { CodeChangeSheet } from './CodeChangeSheet';
import { CodeDetailsSheet } from './CodeDetailsSheet';

interface CodeActionsProps {
  code: SubscriptionCode;
  courseTitle: string;
  onExportBatch(): void;
}

/** A code's details and the confirmations that follow. The details open when this mounts. */
export function CodeActions(props: CodeActionsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'details' | CodeChange | null>('details');
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <CodeDetailsSheet
        {...props}
        isVisible={openSheet === 'details'}
        onClose={closeSheet}
        onRequestChange={setOpenSheet}
      />
      {(['revoke', 'reset-devices'] as const).map((change) => (
        <CodeChangeSheet
          key={change}
          code={props.code}
          change={change}
          isVisible={openSheet === change}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
