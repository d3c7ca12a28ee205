import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import type { CourseStudentsQuery, StudentFilter } from '@/hooks/reports/useReportQueries';
import { NoStudentsState } from './NoStudentsState';
import { StudentList } from './StudentList';

const SORTS: { sort: StudentFilter['sort']; label: MessageDescriptor }[] = [
  { sort: 'name', label: msg`Name` },
  { sort: 'lastActive', label: msg`Most recently active` },
  { sort: 'average', label: msg`Highest average` },
  { sort: 'lowestAverage', label: msg`Lowest average` },
  { sort: 'completion', label: msg`Highest completion` },
  { sort: 'lowestCompletion', label: msg`Lowest completion` },
];

interface StudentsTabProps {
  courseId: string;
  query: CourseStudentsQuery;
  filter: StudentFilter;
  onFilterChange(filter: StudentFilter): void;
}

export function StudentsTab({
  courseId,
  query,
  filter,
  onFilterChange,
}: StudentsTabProps): ReactNode {
  const { t, i18n } = useLingui();
  const [isSorting, setIsSorting] = useState(false);

  const hasNoStudents = query.data?.pages[0]?.totalCount === 0;
  const emptyState = hasNoStudents ? (
    <NoStudentsState courseId={courseId} />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t`No student has this name`}
      message={t`Try a part of the name.`}
    />
  );

  return (
    <>
      {!hasNoStudents && (
        <View className="px-4 pb-3">
          <SearchField
            placeholder={t`Search for a student`}
            value={filter.search}
            onChange={(search) => onFilterChange({ ...filter, search })}
            action={
              <IconButton
                icon="swap-vertical"
                variant="plain"
                color={filter.sort === 'name' ? 'textMuted' : 'accent'}
                label={t`Sort the students`}
                onPress={() => setIsSorting(true)}
              />
            }
          />
        </View>
      )}
      {/* The key returns the list to its top when the order changes. */}
      <StudentList key={filter.sort} courseId={courseId} query={query} emptyState={emptyState} />
      <ActionSheet
        isVisible={isSorting}
        onClose={() => setIsSorting(false)}
        title={t`Sort the students`}
        actions={SORTS.map(({ sort, label }) => ({
          label: i18n.t(label),
          isSelected: sort === filter.sort,
          onPress: () => onFilterChange({ ...filter, sort }),
        }))}
      />
    </>
  );
}
