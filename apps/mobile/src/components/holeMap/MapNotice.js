import { isOnNextTee } from '@pipit/domain/caddie';
import PropTypes from 'prop-types';
import { usePlatform } from '../../context/PlatformContext.js';
import { Banner, Button } from '../../design-system/index.js';
import { useLocation } from '../../hooks/useLocation.js';
import { holePropType } from '../propTypes.js';

function selectNotice({ permission, position, isWeak, isUnavailable }, hole, nextHole) {
  if (permission === 'approximate') {
    return 'approximate';
  }
  if (!position) {
    return isUnavailable ? 'unavailable' : 'searching';
  }
  if (isWeak) {
    return 'weak';
  }
  return nextHole && isOnNextTee(position, hole, nextHole) ? 'nextTee' : null;
}

/** The one message at the top of the map: a GPS problem, or the offer to move to the next hole. */
export function MapNotice({ hole, nextHole, onGoToHole }) {
  const { systemSettings } = usePlatform();

  switch (useLocation((state) => selectNotice(state, hole, nextHole))) {
    case 'approximate':
      return (
        <Button
          label="Turn on Precise Location"
          icon="locate"
          variant="accent"
          isCompact
          onPress={() => systemSettings.openAppSettings()}
        />
      );
    case 'unavailable':
      return <Banner tone="warning" icon="locate" message="No GPS. Is Location on?" />;
    case 'searching':
      return <Banner icon="locate" message="Finding you…" />;
    case 'weak':
      return <Banner tone="warning" icon="warning" message="Weak GPS" />;
    case 'nextTee':
      return (
        <Button
          label={`Go to hole ${nextHole.number}`}
          icon="arrow-forward"
          variant="accent"
          isCompact
          onPress={() => onGoToHole(nextHole.number)}
        />
      );
    default:
      return null;
  }
}

MapNotice.propTypes = {
  hole: holePropType,
  nextHole: holePropType,
  onGoToHole: PropTypes.func,
};
