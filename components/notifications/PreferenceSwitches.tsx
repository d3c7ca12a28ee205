import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChangeMute } from '@/hooks/notifications/usePreferences';
import type { Schemas } from '@/lib/api/types';
import { formatTypeName } from '@/lib/notifications/text';
import { NOTIFICATION_TYPES } from '@/lib/notifications/types';
import { TYPE_ICONS } from './type-icons';

interface PreferenceSwitchesProps {
  preferences: Schemas['NotificationPreferences'];
}

/** A switch for each notification type and for each course. */
export function PreferenceSwitches({ preferences }: PreferenceSwitchesProps): ReactNode {
  const { t, i18n } = useLingui();
  const changeMute = useChangeMute();
  const { mutedTypes, courses } = preferences;
  const typeDescriptions = {
    new_lecture: t`When a lecture is published in your courses`,
    chat_reply: t`When a teacher writes to you`,
  };

  return (
    <>
      <SectionTitle title={t`Alert me about`} />
      <RowGroup>
        {NOTIFICATION_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={formatTypeName(i18n, type)}
            subtitle={typeDescriptions[type]}
            leading={<IconCircle icon={TYPE_ICONS[type]} size={40} />}
            value={!mutedTypes.includes(type)}
            onChange={(isEnabled) => changeMute({ type, isMuted: !isEnabled })}
          />
        ))}
      </RowGroup>

      <SectionTitle title={t`Alerts by course`} />
      {courses.length === 0 ? (
        <AppText color="textMuted">{t`Once you subscribe to a course, you can mute it here.`}</AppText>
      ) : (
        <RowGroup>
          {courses.map(({ id, title, teacherName, isMuted }) => (
            <SwitchRow
              key={id}
              title={title}
              subtitle={teacherName}
              leading={
                <IconCircle
                  icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
                  tone={isMuted ? 'neutral' : 'accent'}
                  size={40}
                />
              }
              value={!isMuted}
              onChange={(isEnabled) => changeMute({ courseId: id, isMuted: !isEnabled })}
            />
          ))}
        </RowGroup>
      )}

      <Notice
        tone="accent"
        message={t`These settings apply to all your devices. What you mute still appears in your notifications list.`}
      />
    </>
  );
}
