import PropTypes from 'prop-types';
import { Children, Fragment } from 'react';
import { Card } from './Card.js';
import { Divider } from './Divider.js';

/** A card of a few rows with dividers between them. Use `CardList` for a long list. */
export function ListGroup({ children }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

ListGroup.propTypes = { children: PropTypes.node.isRequired };
