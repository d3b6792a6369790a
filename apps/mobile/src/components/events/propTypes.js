import PropTypes from 'prop-types';

const { number, oneOf, shape, string } = PropTypes;

export const eventPropType = shape({ id: string, name: string, status: string, role: string });

export const rowPropType = shape({ participantId: string, displayName: string, rank: number });

export const messagePropType = shape({ id: string, userId: string, text: string, sentAt: string });

export const connectionPropType = oneOf(['live', 'connecting', 'offline']);
