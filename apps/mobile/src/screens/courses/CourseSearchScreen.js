import { MAX_COURSE_NAME_LENGTH } from '@pipit/domain/courses';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CourseRow } from '../../components/courses/CourseRow.js';
import { usePlatform } from '../../context/PlatformContext.js';
import {
  Banner,
  Button,
  CardList,
  ChipGroup,
  Column,
  Header,
  ListSkeleton,
  Row,
  Screen,
  SPACING,
  StateView,
  Text,
  TextField,
} from '../../design-system/index.js';
import { useCourseSearch } from '../../hooks/courses/useCourseSearch.js';
import { useCourseSelection } from '../../hooks/courses/useCourseSelection.js';
import { useFirstPosition } from '../../hooks/courses/useFirstPosition.js';
import { useLocation } from '../../hooks/useLocation.js';

const FILTER_OPTIONS = [
  { value: 'nearby', label: 'Near me', icon: 'navigate' },
  { value: 'played', label: 'Played' },
  { value: 'downloaded', label: 'Downloaded' },
];

const EMPTY_MESSAGES = {
  nearby: 'Check the spelling, or add the course from its scorecard.',
  played: 'Courses show up here after you play them.',
  downloaded: 'Open a course while you have signal, and it stays on this phone.',
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { marginTop: SPACING.sm },
});

export function CourseSearchScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { systemSettings } = usePlatform();
  const selectCourse = useCourseSelection();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState('nearby');
  const position = useFirstPosition();
  const isLocationDenied = useLocation((state) => state.permission === 'denied');
  const search = useCourseSearch({ text, filter, position });
  const openAddCourse = () =>
    navigation.navigate('AddCourse', { ...params, name: text.trim(), position });

  const emptyState = search.isLoading ? (
    <ListSkeleton rowCount={5} leadingWidth={56} leadingHeight={72} />
  ) : (
    <StateView
      icon="search"
      title="No courses found"
      message={EMPTY_MESSAGES[search.isUnreachable ? 'downloaded' : filter]}
      actionLabel="Add a course"
      onAction={openAddCourse}
    />
  );
  const listFooter = (
    <Row gap="xs" justify="center" style={styles.footer}>
      <Text variant="supporting" color="textSecondary">
        Can&apos;t find it?
      </Text>
      <Button label="Add a course" variant="link" isCompact onPress={openAddCourse} />
    </Row>
  );

  return (
    <Screen header={<Header title="Choose a course" />} isScrollable={false}>
      <Column gap="sm" style={styles.controls}>
        <TextField
          label="Course or town"
          isLabelHidden
          icon="search"
          placeholder="Course or town"
          value={text}
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          maxLength={MAX_COURSE_NAME_LENGTH}
          onChangeText={setText}
        />
        <ChipGroup
          label="Courses to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
        {search.isUnreachable && (
          <Banner
            icon="cloud-offline-outline"
            message="No connection. Showing the courses on this phone."
            actionLabel="Retry"
            onAction={() => search.refetch()}
          />
        )}
        {isLocationDenied && filter === 'nearby' && text === '' && (
          <Banner
            icon="location-outline"
            message="Turn on location to see the nearest courses."
            actionLabel="Open Settings"
            onAction={() => systemSettings.openAppSettings()}
          />
        )}
      </Column>
      <CardList
        items={search.courses}
        renderItem={(course) => (
          <CourseRow course={course} onPress={() => selectCourse(course.id)} />
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={search.courses.length > 0 ? listFooter : null}
        onEndReached={search.loadNextPage}
        onRefresh={search.refetch}
      />
    </Screen>
  );
}
