import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { Button, Column, StateView } from '../../design-system/index.js';
import { useSwingDeletion } from '../../hooks/swings/useSwingDeletion.js';
import { useAction } from '../../hooks/useAction.js';
import { swingPropType } from './propTypes.js';
import { describeFailure, LIMIT_MESSAGES } from './swingText.js';

/** Why the upload or analysis of `swing` failed, and the ways forward, the likeliest first. */
export function SwingFailure({ swing }) {
  const navigation = useNavigation();
  const { swings } = useSession();
  const retry = useAction(() => swings.retrySwing(swing));
  const deletion = useSwingDeletion(swing.id, navigation.goBack);
  const { icon, title, advice, isVideoAtFault } = describeFailure(swing);
  const isOverLimit = swing.failureCode in LIMIT_MESSAGES;

  return (
    <>
      <StateView icon={icon} title={title} message={advice} />
      <Column gap="sm">
        {isVideoAtFault && (
          <Button
            label="Record again"
            icon="videocam"
            onPress={() => navigation.replace('SwingCamera')}
          />
        )}
        {!isOverLimit && (
          <Button
            label={isVideoAtFault ? 'Retry this video' : 'Retry'}
            variant={isVideoAtFault ? 'secondary' : 'primary'}
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        )}
        <Button label="Delete swing" variant="dangerLink" onPress={deletion.run} />
      </Column>
    </>
  );
}

SwingFailure.propTypes = { swing: swingPropType.isRequired };
