import { useLingui } from '@lingui/react/macro';
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ar-iq';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { getMonthWeeks } from '@/lib/codes/calendar';

const ARABIC_CALENDAR = { locale: 'ar-iq', firstWeekday: 6 };
const ENGLISH_CALENDAR = { locale: 'en', firstWeekday: 0 };

interface MonthCalendarProps {
  value: Dayjs;
  onChange(day: Dayjs): void;
}

/** Picks today or a later day. A native picker would follow the phone's language and digits. */
export function MonthCalendar({ value, onChange }: MonthCalendarProps): ReactNode {
  const { t, i18n } = useLingui();
  const { locale, firstWeekday } = i18n.locale === 'ar' ? ARABIC_CALENDAR : ENGLISH_CALENDAR;
  const [shownMonth, setShownMonth] = useState(value.startOf('month'));
  const month = shownMonth.locale(locale);
  const weeks = getMonthWeeks(month, firstWeekday);

  return (
    <View>
      <View className="flex-row items-center gap-2 pb-1">
        <IconButton
          icon="chevron-back"
          label={t`Previous month`}
          isDisabled={!month.isAfter(dayjs(), 'month')}
          onPress={() => setShownMonth(month.subtract(1, 'month'))}
        />
        <AppText variant="label" isCentered aria-live="polite" className="flex-1">
          {month.format('MMMM YYYY')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t`Next month`}
          onPress={() => setShownMonth(month.add(1, 'month'))}
        />
      </View>
      {/* The negative margin keeps each day 44 points wide on a 320-point screen. */}
      <View className="-mx-3.5">
        <View aria-hidden className="flex-row py-1">
          {weeks[0]?.map((day) => (
            <AppText
              key={day.day()}
              variant="small"
              color="textMuted"
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {day.format('ddd')}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day) => (
              <View key={day.day()} className="flex-1">
                {day.isSame(month, 'month') && (
                  <DayButton
                    day={day}
                    isSelected={day.isSame(value, 'day')}
                    onPress={() => onChange(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayButtonProps {
  day: Dayjs;
  isSelected: boolean;
  onPress(): void;
}

function DayButton({ day, isSelected, onPress }: DayButtonProps): ReactNode {
  const isPast = day.isBefore(dayjs(), 'day');
  return (
    <Pressable
      role="button"
      aria-label={day.format('D MMMM YYYY')}
      aria-selected={isSelected}
      disabled={isPast}
      onPress={onPress}
      className={`h-11 items-center justify-center active:opacity-60 ${isPast ? 'opacity-30' : ''}`}
    >
      <View
        className={`h-10 w-10 justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      >
        <AppText
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : 'text'}
          isCentered
        >
          {day.date()}
        </AppText>
      </View>
    </Pressable>
  );
}
