import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { SubscriptionCode } from '@/lib/codes/descriptions';
import { joinDetails } from '@/lib/format/bidi';
import { formatDate, formatDay } from '@/lib/format/dates';

/** The student who redeemed a code, and the devices bound to it. */
export function CodeUsage({ code }: { code: SubscriptionCode }): ReactNode {
  const { t, i18n } = useLingui();
  const studentName = code.student?.displayName;
  if (!studentName || !code.redeemedAt) return null;
  const date = formatDate(i18n, code.redeemedAt);
  return (
    <RowGroup>
      <ListRow
        title={studentName}
        subtitle={t`Redeemed on ${date}`}
        leading={<Avatar name={studentName} size={36} />}
      />
      {code.devices.map((device, index) => (
        <DeviceRow key={index} device={device} />
      ))}
    </RowGroup>
  );
}

function DeviceRow({ device }: { device: SubscriptionCode['devices'][number] }): ReactNode {
  const { t, i18n } = useLingui();
  const platformNames: Partial<Record<string, string>> = {
    android: t`Android device`,
    ios: t`iPhone or iPad`,
  };
  const date = formatDate(i18n, device.boundAt);
  const day = formatDay(i18n, device.lastSeenAt);
  return (
    <ListRow
      title={platformNames[device.platform] ?? t`Other device`}
      subtitle={joinDetails(i18n, [t`Added on ${date}`, t`Last used: ${day}`])}
      leading={<IconCircle icon="phone-portrait-outline" tone="neutral" size={36} />}
    />
  );
}
