import { FRAME_IDS } from '@pipit/domain/photoCards';
import PropTypes from 'prop-types';
import { holePropType } from '../propTypes.js';

const { arrayOf, number, oneOf, shape, string } = PropTypes;

/** The result of `buildCardContent`. */
export const contentPropType = shape({
  playerName: string,
  courseName: string,
  strokes: number,
  toPar: string,
  details: string,
  nines: arrayOf(arrayOf(holePropType)),
  highlights: arrayOf(shape({ value: string, label: string })),
});

/** Everything that determines a card's image. */
export const designPropType = shape({
  content: contentPropType,
  frameId: oneOf(FRAME_IDS),
  photo: shape({ uri: string, width: number, height: number }),
  crop: shape({ zoom: number, centerX: number, centerY: number }),
});

export const photoCardPropType = shape({ id: string, frameId: oneOf(FRAME_IDS) });
