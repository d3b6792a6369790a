import { useStore } from 'zustand';
import { PHOTO_SCENES, SWING_SCENES } from '../../media/scenes.js';
import { deviceStore } from '../deviceStore.js';
import { DeviceSelect } from './DeviceInputs.js';

export function CameraControls() {
  const savedImageCount = useStore(deviceStore, (state) => state.savedImageCount);

  return (
    <section>
      <h2>Camera and photos</h2>
      <DeviceSelect label="Swing to film" field="swingScene" values={Object.keys(SWING_SCENES)} />
      <DeviceSelect label="Photo to take" field="photoScene" values={Object.keys(PHOTO_SCENES)} />
      <DeviceSelect label="Camera" field="cameraState" values={['working', 'failing', 'missing']} />
      <DeviceSelect
        label="Library"
        field="photoLibraryState"
        values={['filled', 'empty', 'loading', 'failing']}
      />
      <p>Images saved to the library: {savedImageCount}</p>
    </section>
  );
}
