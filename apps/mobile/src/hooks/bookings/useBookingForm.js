import { getLocalDate, getLocalTime } from '@pipit/domain/bookings';
import { isTimeZone } from '@pipit/domain/common';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useCourse } from '../courses/useCourse.js';
import { useAction } from '../useAction.js';
import { useDiscardConfirmation } from '../useDiscardConfirmation.js';
import { deleteBooking, saveBooking } from '../../services/bookingSync.js';
import { useBookings } from './useBookings.js';
import { useCurrentTime } from './useCurrentTime.js';

const DEFAULT_VALUES = { time: '09:00', players: 4 };

function getBookingValues({ teeTime, timeZone, players }) {
  return { date: getLocalDate(teeTime, timeZone), time: getLocalTime(teeTime, timeZone), players };
}

/** Returns the state and actions of the form that adds a manual booking, or edits `bookingId`. */
export function useBookingForm({ bookingId, courseId: chosenCourseId }) {
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { askConfirmation } = useFeedback();
  const bookings = useBookings().data;
  const [booking] = useState(
    () => bookings?.find(({ id }) => id === bookingId) ?? { id: nanoid() },
  );
  const [phoneTimeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const [changes, setChanges] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDone, setIsDone] = useState(false);

  const courseId = chosenCourseId ?? booking.courseId;
  const courseQuery = useCourse(courseId);
  const course = courseQuery.data;
  // The server applies the course's time zone, even if this phone does not know it.
  const timeZone =
    [course?.timeZone, booking.timeZone].filter(Boolean).find(isTimeZone) ?? phoneTimeZone;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const isNew = !booking.teeTime;
  const values = {
    ...(isNew ? { ...DEFAULT_VALUES, date: today } : getBookingValues(booking)),
    ...changes,
  };
  const isDatePast = values.date < today;

  const isEdited = courseId !== booking.courseId || Object.keys(changes).length > 0;
  useDiscardConfirmation(isEdited && !isDone);

  // Leaving waits for the render that turns the discard confirmation off.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const saving = useAction(async () => {
    setIsSubmitted(true);
    if (course && !isDatePast) {
      await saveBooking(outbox, { booking, course, input: { ...values, timeZone } });
      setIsDone(true);
    }
  });

  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this tee time?',
      message: `It's removed from Pipit only, so tell ${booking.courseName} if you're not coming. You keep any points.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBooking(outbox, booking);
      setIsDone(true);
    }
  });

  return {
    isNew,
    values,
    today,
    courseQuery,
    isCourseMissing: isSubmitted && !courseId,
    isCourseLoading: Boolean(courseId) && !course && !courseQuery.error,
    isDatePast,
    changeValues: (newValues) => setChanges((current) => ({ ...current, ...newValues })),
    saving,
    deletion,
  };
}
