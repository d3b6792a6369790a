import PropTypes from 'prop-types';
import { Button, Icon, ListGroup, ListRow, Sheet, Text } from '../../design-system/index.js';
import { useSwingList } from '../../hooks/swings/useSwings.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { swingPropType } from './propTypes.js';
import { describeSwing, formatSwingName } from './swingText.js';
import { SwingThumbnail } from './SwingThumbnail.js';

/** Chooses what `swing` is compared with. `onSelect` receives a summary, or null for the model. */
export function ComparisonSheet({ swing, selectedId, onSelect, onClose }) {
  const { query, swings } = useSwingList();
  const hasSameView = (other) => other.cameraView === swing.cameraView;
  const pastSwings = swings.filter(({ id, status }) => status === 'done' && id !== swing.id);
  const options = [
    ...pastSwings.filter(hasSameView),
    ...pastSwings.filter((other) => !hasSameView(other)),
  ];

  const buildOptionProps = (option) => ({
    role: 'radio',
    'aria-checked': option?.id === selectedId,
    trailing: option?.id === selectedId && <Icon name="checkmark-circle" color="primary" />,
    onPress() {
      onClose();
      onSelect(option);
    },
  });

  return (
    <Sheet title="Compare with" onClose={onClose}>
      <ListGroup>
        <ListRow
          title="Model swing"
          subtitle="From the same angle as yours"
          leading={<SwingThumbnail icon="body-outline" />}
          {...buildOptionProps(null)}
        />
        {options.map((option) => (
          <ListRow
            key={option.id}
            title={formatSwingName(option)}
            subtitle={describeSwing(option)}
            leading={<SwingThumbnail thumbnailPath={option.thumbnailPath} />}
            {...buildOptionProps(option)}
          />
        ))}
      </ListGroup>
      <ErrorBanner error={query.error} onRetry={() => query.refetch()} />
      {query.hasNextPage && (
        <Button
          label="Show older swings"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.loadNextPage}
        />
      )}
      {query.isSuccess && !query.hasNextPage && options.length === 0 && (
        <Text variant="supporting" color="textSecondary" align="center">
          Record another swing to see the two side by side.
        </Text>
      )}
    </Sheet>
  );
}

ComparisonSheet.propTypes = {
  swing: swingPropType.isRequired,
  selectedId: PropTypes.string,
  onSelect: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
