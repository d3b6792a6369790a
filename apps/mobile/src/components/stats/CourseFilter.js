import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import {
  createStyleHook,
  Icon,
  OptionSheet,
  RADII,
  SPACING,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '../../design-system/index.js';
import { useApiList } from '../../hooks/useApiQuery.js';
import { coursePropType } from '../propTypes.js';

const ALL_COURSES = { value: null, label: 'All courses' };

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '62%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth,
  },
  label: { flexShrink: 1 },
}));

/** Returns every course on which the user has a round, loading page after page. */
function usePlayedCourses() {
  const {
    data = [],
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useApiList('/courses', {
    params: { isPlayed: true },
    // Under this key, the list is refreshed with the stats.
    queryKey: ['/stats', 'courses'],
  });

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return data;
}

/** The button that limits the stats to one `course`, or to none (null). */
export function CourseFilter({ course, onChange }) {
  const styles = useStyles();
  const courses = usePlayedCourses();
  const [isOpen, setIsOpen] = useState(false);
  const label = course?.name ?? ALL_COURSES.label;
  const options = courses.map(({ id, name, town }) => ({
    value: id,
    label: name,
    description: town,
  }));

  return (
    <>
      <Touchable
        aria-label={`Course: ${label}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Course"
          options={[ALL_COURSES, ...options]}
          value={course?.id ?? null}
          onChange={(courseId) => onChange(courses.find(({ id }) => id === courseId) ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

CourseFilter.propTypes = { course: coursePropType, onChange: PropTypes.func.isRequired };
