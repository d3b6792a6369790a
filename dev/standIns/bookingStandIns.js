import { findBookingByBarcode } from '@pipit/server/services/bookings.read.service.js';
import { enableCheckin } from '@pipit/server/services/checkins.keys.service.js';
import { Router } from 'express';
import { createFakeBookingProvider } from './fakeBookingProvider.js';

/** Returns a handler that acts as the scanner of a pass's course, through the real redeem endpoint. */
function createScanHandler(dependencies) {
  // Only the hash of a key is stored, so each scanner gets a new key on its first scan.
  const keyRequestsByCourseId = new Map();

  return async (request, response) => {
    const { barcode } = request.body;
    const booking = await findBookingByBarcode(dependencies.database, barcode);
    if (!booking?.hasCheckin) {
      response.status(404).json({ error: { message: `No course scans barcode ${barcode}` } });
      return;
    }

    const { courseId } = booking;
    if (!keyRequestsByCourseId.has(courseId)) {
      keyRequestsByCourseId.set(courseId, enableCheckin(dependencies, courseId));
    }
    const { checkinKey } = await keyRequestsByCourseId.get(courseId);
    const redemption = await fetch(`http://localhost:${request.socket.localPort}/checkins/redeem`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${checkinKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ barcode }),
    });
    response.status(redemption.status).json(await redemption.json());
  };
}

/**
 * Returns the fake booking provider and its controls: `PUT /dev/booking-provider` with
 * `{ login, mode }` sets the mode of one partner account, and `POST /dev/scanner` scans `{ barcode }`.
 */
export async function createBookingStandIns() {
  const modesByLogin = new Map();
  // The server connects after its external services exist, so `createRouter` sets this.
  let database;

  const bookingProvider = createFakeBookingProvider({
    getMode: (login) => modesByLogin.get(login) ?? 'normal',
    async findCourseId(name) {
      const course = await database.queryRow(
        'SELECT id FROM courses WHERE name = $1 AND NOT is_user_added',
        [name],
      );
      return course.id;
    },
  });

  function createRouter(dependencies) {
    ({ database } = dependencies);
    return Router()
      .post('/scanner', createScanHandler(dependencies))
      .put('/booking-provider', (request, response) => {
        modesByLogin.set(request.body.login, request.body.mode);
        response.json(request.body);
      });
  }

  return { externalServices: { bookingProvider }, createRouter };
}
