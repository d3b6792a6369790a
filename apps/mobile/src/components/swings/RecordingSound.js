import PropTypes from 'prop-types';
import { useState } from 'react';
import Video from 'react-native-video';
import countdownAsset from '../../../assets/sounds/countdown.mp4';
import endAsset from '../../../assets/sounds/end.mp4';
import startAsset from '../../../assets/sounds/start.mp4';

const SOURCES = {
  countdown: { uri: countdownAsset },
  start: { uri: startAsset },
  end: { uri: endAsset },
};

/** The number of seconds for which the `countdown` sound has a beep. */
export const AUDIBLE_COUNTDOWN_SECONDS = 3;

/** Plays the sound `name` once when mounted, over any music and despite an iPhone's silent switch. */
export function RecordingSound({ name }) {
  const [status, setStatus] = useState('loading');

  return status === 'ended' ? null : (
    <Video
      testID="sound"
      source={SOURCES[name]}
      style={{ position: 'absolute', width: 0, height: 0 }}
      paused={status === 'loading'}
      ignoreSilentSwitch="ignore"
      mixWithOthers="mix"
      disableFocus
      onLoad={() => setStatus('playing')}
      onEnd={() => setStatus('ended')}
    />
  );
}

RecordingSound.propTypes = { name: PropTypes.oneOf(Object.keys(SOURCES)).isRequired };
