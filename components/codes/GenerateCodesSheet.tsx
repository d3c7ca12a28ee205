import { useLingui } from '@lingui/react/macro';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type CodeBatchOptions, useGenerateCodes } from '@/hooks/codes/useCodes';
import { formatDate } from '@/lib/format/dates';
import { GeneratedBatch } from './GeneratedBatch';
import { MonthCalendar } from './MonthCalendar';

const MAX_CODE_COUNT = 500;
const MAX_DEVICE_COUNT = 5;
const DEFAULT_OPTIONS: CodeBatchOptions = { codeCount: 10, maxDevices: 1, expiryDay: null };

interface GenerateCodesSheetProps {
  course: { id: string; title: string };
  isVisible: boolean;
  onClose(): void;
  onGenerated(): void;
}

export function GenerateCodesSheet({
  course,
  isVisible,
  onClose,
  onGenerated,
}: GenerateCodesSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const generateCodes = useGenerateCodes(course.id);
  const batch = generateCodes.data?.items;
  const date = options.expiryDay ? formatDate(i18n, options.expiryDay.toDate()) : '';

  function changeOptions(changes: Partial<CodeBatchOptions>): void {
    setOptions({ ...options, ...changes });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      // Closing in mid-request would hide the batch that is being created.
      onClose={() => !generateCodes.isPending && onClose()}
      onClosed={generateCodes.reset}
      title={batch ? undefined : t`New codes`}
    >
      {batch ? (
        <GeneratedBatch course={course} codes={batch} onDone={onClose} />
      ) : (
        <>
          <Stepper
            label={t`Number of codes`}
            value={options.codeCount}
            min={1}
            max={MAX_CODE_COUNT}
            onChange={(codeCount) => changeOptions({ codeCount })}
          />
          <Stepper
            label={t`Devices per code`}
            value={options.maxDevices}
            min={1}
            max={MAX_DEVICE_COUNT}
            onChange={(maxDevices) => changeOptions({ maxDevices })}
          />
          <SwitchRow
            title={t`Last day to redeem`}
            subtitle={date || t`Without one, the codes never expire.`}
            value={options.expiryDay !== null}
            onChange={(hasExpiry) =>
              changeOptions({ expiryDay: hasExpiry ? dayjs().add(1, 'month') : null })
            }
          />
          {options.expiryDay && (
            <>
              <MonthCalendar
                value={options.expiryDay}
                onChange={(expiryDay) => changeOptions({ expiryDay })}
              />
              <Notice
                tone="accent"
                message={t`The codes can be redeemed until the end of ${date}, in your time zone. Students who redeem them keep their access after that.`}
              />
            </>
          )}
          <ErrorNotice error={generateCodes.error} />
          <Button
            label={t`Generate`}
            isLoading={generateCodes.isPending}
            onPress={() => generateCodes.mutate(options, { onSuccess: onGenerated })}
          />
        </>
      )}
    </BottomSheet>
  );
}
