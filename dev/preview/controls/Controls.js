import { AccountControls } from './AccountControls.js';
import { CameraControls } from './CameraControls.js';
import { CheckinControls } from './CheckinControls.js';
import { LocationControls } from './LocationControls.js';
import { PhoneControls } from './PhoneControls.js';
import { ShareSheet } from './ShareSheet.js';
import { WatchControls } from './WatchControls.js';

export function Controls() {
  return (
    <>
      <ShareSheet />
      <AccountControls />
      <LocationControls />
      <PhoneControls />
      <CameraControls />
      <WatchControls />
      <CheckinControls />
    </>
  );
}
