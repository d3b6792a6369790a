import { hasStrokeIndexes } from '@pipit/domain/courses';
import { MAX_EVENT_NAME_LENGTH, newEventSchema } from '@pipit/domain/events';
import { usesHandicap } from '@pipit/domain/rounds';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/common/DateField.js';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { EventRules } from '../../components/events/EventRules.js';
import { useSession } from '../../context/AuthContext.js';
import {
  Banner,
  Button,
  Column,
  FormTextField,
  Header,
  Screen,
  SelectField,
} from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { convertToDate, formatIsoDate } from '../../utils/dates.js';

const DEFAULT_VALUES = {
  name: '',
  holeCount: 18,
  startHole: 1,
  scoringFormat: 'stroke',
  allowancePercent: 100,
  requiresCompetitionMode: false,
  usesCountback: false,
};

/** Returns `{ message, actionLabel }` for what `course` lacks in `scoringFormat`, or null. */
function findMissingCourseData(course, scoringFormat) {
  if (course?.holes.length === 0) {
    return { message: 'This course has no scorecard yet.', actionLabel: 'Add the pars' };
  }
  if (course && usesHandicap(scoringFormat) && !hasStrokeIndexes(course.holes)) {
    return {
      message: 'This format needs the stroke index of each hole.',
      actionLabel: 'Add stroke indexes',
    };
  }
  return null;
}

export function CreateEventScreen() {
  const navigation = useNavigation();
  const { events } = useSession();
  const courseId = useRoute().params?.courseId;
  const courseQuery = useCourse(courseId);
  const [today] = useState(() => formatIsoDate(Date.now()));
  const form = useSchemaForm({
    schema: newEventSchema,
    defaultValues: { ...DEFAULT_VALUES, date: today, courseId: '' },
    async onSubmit(input) {
      const event = await events.createEvent(input);
      navigation.popTo('Tabs', {
        screen: 'EventsTab',
        params: { screen: 'EventDetail', params: { eventId: event.id }, initial: false },
      });
    },
  });
  const { control, formState, setValue } = form;
  const values = useWatch({ control });
  const missingCourseData = findMissingCourseData(courseQuery.data, values.scoringFormat);
  useDiscardConfirmation(formState.isDirty);

  useEffect(() => {
    if (courseId) {
      setValue('courseId', courseId, { shouldDirty: true, shouldValidate: true });
    }
  }, [courseId, setValue]);

  const handleChange = (changes) =>
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );

  const footer = missingCourseData ? (
    <Column gap="sm" isFlexible>
      <Banner tone="warning" message={missingCourseData.message} />
      <Button
        label={missingCourseData.actionLabel}
        onPress={() =>
          navigation.navigate('CourseScorecard', { courseId, returnTo: 'CreateEvent' })
        }
      />
    </Column>
  ) : (
    <Column gap="sm" isFlexible>
      <ErrorBanner error={form.submitError} />
      <Button label="Create event" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );

  return (
    <Screen header={<Header title="New event" />} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label="Event name"
        errorMessage="Give the event a name."
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_EVENT_NAME_LENGTH}
      />
      <SelectField
        label="Course"
        icon="golf-outline"
        value={courseQuery.data?.name}
        placeholder={courseId && !courseQuery.error ? 'Loading the course' : 'Choose a course'}
        error={formState.errors.courseId && 'Choose the course.'}
        onPress={() => navigation.navigate('CourseSearch', { returnTo: 'CreateEvent' })}
      />
      <ErrorBanner error={courseQuery.error} onRetry={() => courseQuery.refetch()} />
      <DateField
        label="Date"
        value={convertToDate(values.date)}
        minimumDate={convertToDate(today)}
        onChange={(date) => handleChange({ date: formatIsoDate(date) })}
      />
      <EventRules
        rules={values}
        isNineHoleCourse={courseQuery.data?.holeCount === 9}
        onChange={handleChange}
      />
    </Screen>
  );
}
