import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CatalogueCard } from '@/components/courses/CatalogueCard';
import { ContinueWatchingCard } from '@/components/home/ContinueWatchingCard';
import { EnrolledCourses } from '@/components/home/EnrolledCourses';
import { HomeHeader } from '@/components/home/HomeHeader';
import { SubjectChips } from '@/components/home/SubjectChips';
import { OpenAttemptCards } from '@/components/quiz/OpenAttemptCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useCatalogue } from '@/hooks/courses/useCatalogue';
import { invalidateQueryGroups } from '@/lib/api/query-client';

export default function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const [subject, setSubject] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const catalogue = useCatalogue({ search, subject });

  function clearFilters(): void {
    setSearchText('');
    setSubject('');
  }

  return (
    <Screen isTab header={<HomeHeader />}>
      <View className="px-4 pb-3">
        <SearchField
          placeholder={t`Search courses or teachers`}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <PagedList
        query={catalogue}
        header={
          <>
            {search === '' && (
              <>
                <OpenAttemptCards />
                <ContinueWatchingCard />
                <EnrolledCourses />
              </>
            )}
            <SubjectChips value={subject} onChange={setSubject} />
          </>
        }
        renderItem={(course) => <CatalogueCard course={course} />}
        skeleton={<SkeletonRows leading="thumbnail" />}
        emptyState={
          search || subject ? (
            <EmptyState
              icon="search-outline"
              title={t`No matching courses`}
              message={t`Try another word, a subject or a teacher's name.`}
              action={{ label: t`Show all courses`, variant: 'secondary', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="library-outline"
              title={t`No courses yet`}
              message={t`New courses appear here as soon as teachers publish them.`}
              action={{ label: t`Refresh`, variant: 'secondary', onPress: catalogue.refetch }}
            />
          )
        }
        onRefresh={() => invalidateQueryGroups('courses')}
      />
    </Screen>
  );
}
