import { useState } from 'react';
import { SEASON_LOGIN } from '../../testLogins.js';

const MODE_LABELS = {
  normal: 'Works',
  moved: 'Moves a tee time',
  cancelled: 'Cancels a tee time',
  unknownCourse: 'Adds an unknown course',
  expired: 'Ends the link',
  failing: 'Fails',
  hanging: 'Hangs',
};

async function sendJson(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Redeems the barcode that the phone is showing, and returns the text of the scanner's display. */
async function scanPass() {
  const barcodeElement = [...document.querySelectorAll('[aria-label^="Barcode "]')].find(
    (element) => element.checkVisibility(),
  );
  if (!barcodeElement) {
    return 'The phone is not showing a pass.';
  }

  const { error, displayName, pointsAwarded } = await sendJson('POST', '/dev/scanner', {
    barcode: barcodeElement.ariaLabel.replace(/\D/g, ''),
  });
  return error ? error.message : `Checked in ${displayName} for ${pointsAwarded} points.`;
}

export function CheckinControls() {
  const [scanResult, setScanResult] = useState('');

  const handleModeChange = ({ target }) =>
    sendJson('PUT', '/dev/booking-provider', { login: SEASON_LOGIN.email, mode: target.value });

  return (
    <section>
      <h2>Tee times and check-in</h2>
      <button type="button" onClick={() => scanPass().then(setScanResult)}>
        Scan the pass
      </button>
      {scanResult && <p role="status">{scanResult}</p>}
      <label htmlFor="bookingProviderMode">
        Booking partner
        <select id="bookingProviderMode" onChange={handleModeChange}>
          {Object.entries(MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <p>{`Link it as ${SEASON_LOGIN.email} / ${SEASON_LOGIN.password}, then refresh Tee times after a change.`}</p>
    </section>
  );
}
