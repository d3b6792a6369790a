import { saveBooking } from '@pipit/server/services/bookings.write.service.js';
import { enableCheckin } from '@pipit/server/services/checkins.keys.service.js';
import { redeemPass } from '@pipit/server/services/checkins.redeem.service.js';
import { nanoid } from 'nanoid';
import { getSampleDate, SAMPLE_TIME_ZONE } from '../standIns/fakeBookingProvider.js';

/** Enables check-in at two courses, and gives the season user past check-ins and a tee time next week. */
export async function seedBookings(dependencies, { seasonUserId, heronLakesId, gorsePointId }) {
  const addBooking = (courseId, dayCount) =>
    saveBooking(dependencies, seasonUserId, nanoid(), {
      courseId,
      date: getSampleDate(dayCount),
      time: '08:24',
      players: 4,
      timeZone: SAMPLE_TIME_ZONE,
    });

  // The days match the season's rounds at each course.
  const visits = [
    { courseId: heronLakesId, dayCounts: [-3, -24, -45, -52, -73] },
    { courseId: gorsePointId, dayCounts: [-17, -38, -66] },
  ];
  for (const { courseId, dayCounts } of visits) {
    await enableCheckin(dependencies, courseId);
    for (const dayCount of dayCounts) {
      const { pass, teeTime } = await addBooking(courseId, dayCount);
      await redeemPass(dependencies, { courseId, barcode: pass.barcode, now: new Date(teeTime) });
    }
  }
  await addBooking(gorsePointId, 7);
}
