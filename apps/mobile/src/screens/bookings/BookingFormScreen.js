import { PLAYER_COUNTS } from '@pipit/domain/bookings';
import { useNavigation, useRoute } from '@react-navigation/native';
import { DateField } from '../../components/common/DateField.js';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import {
  Banner,
  Button,
  Field,
  Header,
  Screen,
  SegmentedControl,
  SelectField,
} from '../../design-system/index.js';
import { useBookingForm } from '../../hooks/bookings/useBookingForm.js';
import { convertToDate, formatDate, formatIsoDate } from '../../utils/dates.js';

const PLAYER_OPTIONS = PLAYER_COUNTS.map((count) => ({ value: count, label: String(count) }));

export function BookingFormScreen() {
  const navigation = useNavigation();
  const route = useRoute();
  const { values, changeValues, courseQuery, ...form } = useBookingForm(route.params ?? {});
  const course = courseQuery.data;

  return (
    <Screen
      header={<Header title={form.isNew ? 'Add a tee time' : 'Edit tee time'} />}
      footer={
        <Button
          label="Save tee time"
          isFlexible
          isDisabled={form.isCourseLoading || Boolean(courseQuery.error)}
          isLoading={form.saving.isRunning}
          onPress={form.saving.run}
        />
      }
    >
      <SelectField
        label="Course"
        icon="flag-outline"
        value={course?.name}
        placeholder={form.isCourseLoading ? 'Loading…' : 'Choose a course'}
        hint={course?.hasCheckin ? "You'll get a pass to check in and earn points." : undefined}
        error={form.isCourseMissing ? "Choose the course you've booked." : undefined}
        onPress={() => navigation.navigate('CourseSearch', { returnTo: route.name })}
      />
      <ErrorBanner error={courseQuery.error} onRetry={() => courseQuery.refetch()} />
      <DateField
        label="Date"
        value={convertToDate(values.date)}
        minimumDate={convertToDate(form.today)}
        error={form.isDatePast ? 'That day is already over at the course.' : undefined}
        onChange={(date) => changeValues({ date: formatIsoDate(date) })}
      />
      <DateField
        label="Time"
        mode="time"
        value={convertToDate(`${values.date}T${values.time}`)}
        hint="Local time at the course."
        onChange={(date) => changeValues({ time: formatDate(date, 'HH:mm') })}
      />
      <Field label="Players">
        <SegmentedControl
          label="Players"
          options={PLAYER_OPTIONS}
          value={values.players}
          onChange={(players) => changeValues({ players })}
        />
      </Field>
      {form.isNew ? (
        <Banner
          icon="information-circle-outline"
          message="For a tee time you've already booked. Saving it here doesn't reserve one."
        />
      ) : (
        <Button label="Delete tee time" variant="dangerLink" onPress={form.deletion.run} />
      )}
    </Screen>
  );
}
