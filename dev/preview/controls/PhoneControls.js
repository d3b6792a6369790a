import { DeviceSelect, DeviceSwitch } from './DeviceInputs.js';

export function PhoneControls() {
  return (
    <section>
      <h2>Phone</h2>
      <DeviceSwitch label="Airplane mode" field="isAirplaneMode" />
      <DeviceSwitch label="Storage full" field="isStorageFull" />
      <DeviceSwitch label="In Settings (app in the background)" field="isSettingsOpen" />
      <DeviceSelect
        label="Location permission"
        field="locationPermission"
        values={['granted', 'approximate', 'denied']}
        isPermission
      />
      <DeviceSelect
        label="Camera permission"
        field="cameraPermission"
        values={['granted', 'denied']}
        isPermission
      />
      <DeviceSelect
        label="Photos permission"
        field="photoLibraryPermission"
        values={['granted', 'limited', 'denied']}
        isPermission
      />
      <button type="button" onClick={() => window.location.reload()}>
        Restart the app
      </button>
    </section>
  );
}
