import type { CatalogueCourse } from '@belfry/core/model/catalogue';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useCourseSearch } from '../registration/catalogue/catalogueQueries';
import { CatalogueQueryState } from '../registration/catalogue/CatalogueQueryState';
import { CourseSection } from '../registration/catalogue/CourseSection';
import { matchesCourse } from '../registration/catalogue/matchesCourse';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StackHeader } from '../ui/StackHeader';

/** Typing filters the student's own courses. The portal is searched only on request, to limit its load. */
export function JobCatalogueScreen({ navigation, route }: ScreenProps<'JobCatalogue'>): ReactNode {
  const { t } = useTranslation();
  const { connectionId, kind } = route.params;
  const [text, setText] = useState('');
  const [submittedQuery, setSubmittedQuery] = useState('');
  const query = text.trim();
  const isSearching = query !== '' && query === submittedQuery;
  const search = useCourseSearch(connectionId, isSearching ? query : '');
  const courses = (search.data ?? []).filter(
    (course) => isSearching || matchesCourse(course, query),
  );
  const isEmpty = search.data?.length === 0;
  const submitQuery = (): void => setSubmittedQuery(query);
  const openCourse = (course: CatalogueCourse): void =>
    navigation.navigate('JobTargets', { connectionId, kind, course });

  return (
    <ScrollScreen header={<StackHeader title={t(`registration.catalogue.choose.${kind}`)} />}>
      <SearchField
        label={t('registration.catalogue.search')}
        value={text}
        onChange={setText}
        onSubmit={submitQuery}
      />
      {query !== '' && !isSearching && (
        <RowGroup>
          <ListRow
            icon="search"
            title={t('registration.catalogue.searchFor', { query })}
            onPress={submitQuery}
          />
        </RowGroup>
      )}
      <CatalogueQueryState connectionId={connectionId} query={search} />
      <CourseSection
        title={t(
          isSearching ? 'registration.catalogue.results' : 'registration.catalogue.ownCourses',
        )}
        courses={courses}
        onSelect={openCourse}
      />
      {isEmpty && query === '' && (
        <EmptyState
          icon="search"
          title={t('registration.catalogue.promptTitle')}
          message={t('registration.catalogue.promptMessage')}
        />
      )}
      {isEmpty && isSearching && (
        <EmptyState
          icon="search"
          title={t('registration.catalogue.noResultsTitle')}
          message={t('registration.catalogue.noResultsMessage', { query })}
        />
      )}
    </ScrollScreen>
  );
}
