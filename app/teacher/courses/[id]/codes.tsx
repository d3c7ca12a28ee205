import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CodeActions } from '@/components/codes/CodeActions';
import { CodeRow } from '@/components/codes/CodeRow';
import { CodeStateFilter } from '@/components/codes/CodeStateFilter';
import { GenerateCodesSheet } from '@/components/codes/GenerateCodesSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { type CodeFilter, useCodes, useExportCodes } from '@/hooks/codes/useCodes';
import { useCourse } from '@/hooks/courses/useCourse';
import { useSelection } from '@/hooks/editor/useSelection';
import type { SubscriptionCode } from '@/lib/codes/descriptions';

const NO_FILTER: CodeFilter = { search: '', state: undefined };

export default function CodesScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isGenerating, setIsGenerating] = useState(false);
  const [selection, selectCode] = useSelection<SubscriptionCode>();
  const search = useDebouncedValue(filter.search.trim());
  const codesQuery = useCodes(id, { ...filter, search });
  const { data: course } = useCourse(id);
  const exportCodes = useExportCodes(id);
  const showError = useErrorToast();

  const isOwner = course?.access === 'owner';
  const counts = codesQuery.data?.pages[0]?.counts;
  const isFiltered = Boolean(
    filter.search || search || filter.state || codesQuery.isPlaceholderData,
  );
  const hasCodes = isFiltered || Boolean(counts?.all);
  const shareCsv = (batchId?: string): void =>
    exportCodes.mutate({ batchId }, { onError: showError });

  return (
    <Screen
      header={
        <ScreenHeader title={t`Subscription codes`} subtitle={course?.title}>
          {hasCodes && (
            <IconButton
              icon="share-outline"
              label={t`Export all codes as CSV`}
              isLoading={exportCodes.isPending}
              onPress={shareCsv}
            />
          )}
        </ScreenHeader>
      }
      footer={
        isOwner && (
          <Button label={t`Create codes`} icon="add" onPress={() => setIsGenerating(true)} />
        )
      }
    >
      <PagedList
        query={codesQuery}
        isGrouped
        header={
          hasCodes && (
            <>
              <SearchField
                placeholder={t`Search by code or student name`}
                value={filter.search}
                onChange={(text) => setFilter({ ...filter, search: text })}
              />
              <CodeStateFilter
                counts={counts}
                value={filter.state}
                onChange={(state) => setFilter({ ...filter, state })}
              />
              {course?.published === false && (
                <Notice
                  tone="warning"
                  message={t`Unused codes won't work until you publish the course.`}
                />
              )}
            </>
          )
        }
        renderItem={(code) => <CodeRow code={code} onSelect={selectCode} />}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search-outline"
              title={t`No matching codes`}
              action={{
                label: t`Show all codes`,
                variant: 'secondary',
                onPress: () => setFilter(NO_FILTER),
              }}
            />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t`No codes yet`}
              message={t`Each code unlocks the course for one student.`}
            />
          )
        }
      />
      {course && (
        <GenerateCodesSheet
          course={course}
          isVisible={isGenerating}
          onClose={() => setIsGenerating(false)}
          onGenerated={() => setFilter(NO_FILTER)}
        />
      )}
      {course && selection && (
        <CodeActions
          key={selection.key}
          code={selection.item}
          courseTitle={course.title}
          onExportBatch={() => shareCsv(selection.item.batchId)}
        />
      )}
    </Screen>
  );
}
