import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { SignOutSheet } from '@/components/accounts/SignOutSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUser } from '@/hooks/app/useUser';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** The sheets stay mounted for a guest, because each one ends the session before it closes. */
export function AccountActions(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <>
      {user && (
        <RowGroup>
          <ListRow
            title={t`Sign out`}
            leading={<IconCircle icon="log-out-outline" tone="neutral" size={40} />}
            onPress={() => setVisibleSheet('signOut')}
          />
          <ListRow
            title={t`Delete my account`}
            titleColor="danger"
            leading={<IconCircle icon="trash-outline" tone="danger" size={40} />}
            onPress={() => setVisibleSheet('deletion')}
          />
        </RowGroup>
      )}
      <SignOutSheet isVisible={visibleSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={visibleSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}
