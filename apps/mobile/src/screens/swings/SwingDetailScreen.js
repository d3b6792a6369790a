import { useNavigation, useRoute } from '@react-navigation/native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { SwingFailure } from '../../components/swings/SwingFailure.js';
import { SwingProgress } from '../../components/swings/SwingProgress.js';
import { SwingResult } from '../../components/swings/SwingResult.js';
import { formatSwingDate } from '../../components/swings/swingText.js';
import {
  Badge,
  Column,
  Header,
  RADII,
  Row,
  Screen,
  Skeleton,
  StateView,
} from '../../design-system/index.js';
import { useSwing } from '../../hooks/swings/useSwings.js';
import { joinDetails } from '../../utils/format.js';

function ResultSkeleton() {
  return (
    <Column gap="xl" accessible role="progressbar" aria-label="Loading">
      <Row justify="space-between">
        <Skeleton width="49%" height={260} radius={RADII.card} />
        <Skeleton width="49%" height={260} radius={RADII.card} />
      </Row>
      <Skeleton height={8} />
      <Skeleton height={18} />
      <Skeleton height={160} radius={RADII.card} />
    </Column>
  );
}

export function SwingDetailScreen() {
  const navigation = useNavigation();
  const { query, swing } = useSwing(useRoute().params.swingId);
  const status = query.error?.code === 'SWING_DELETED' ? 'deleted' : swing?.status;
  const title = joinDetails('Swing', swing && formatSwingDate(swing));

  return (
    <Screen
      header={<Header title={title} action={<Badge label="Beta" tone="primary" />} />}
      isScrollable={status !== 'done'}
    >
      {!status && (
        <QueryFallback query={query} errorTitle="Can't load this swing">
          <ResultSkeleton />
        </QueryFallback>
      )}
      {['uploading', 'analyzing'].includes(status) && <SwingProgress swing={swing} />}
      {status === 'analyzing' && <ErrorBanner error={query.error} />}
      {status === 'failed' && <SwingFailure swing={swing} />}
      {status === 'done' && <SwingResult swing={swing} />}
      {status === 'deleted' && (
        <StateView
          icon="trash-outline"
          title="This swing was deleted"
          message="Its video and analysis are no longer in Pipit."
          actionLabel="See your swings"
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
