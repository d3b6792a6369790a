import { useState } from 'react';
import { FormIntro } from '../../components/account/FormIntro.js';
import { Reauthentication } from '../../components/account/Reauthentication.js';
import { NavigationRow } from '../../components/settings/NavigationRow.js';
import {
  Button,
  Card,
  Column,
  Header,
  Icon,
  ListGroup,
  Row,
  Screen,
  Sheet,
  Text,
} from '../../design-system/index.js';
import { useAuth } from '../../context/AuthContext.js';

const DELETED_ITEMS = [
  'Rounds, scores and stats',
  'Shots and your club bag',
  'Swing videos and photo scorecards',
  'Chat messages, tee times and points',
  'Your Pipit data on this phone',
];

export function AccountDeletionScreen() {
  const { deleteAccount } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isFlexible
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FormIntro title="This can't be undone" message="Deleting your account removes:" />
      <Card gap="md">
        {DELETED_ITEMS.map((item) => (
          <Row key={item} gap="md">
            <Icon name="close-circle" size={20} color="error" />
            <Column isFlexible>
              <Text>{item}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <ListGroup>
        <NavigationRow
          routeName="DataExport"
          icon="download-outline"
          title="Export my data first"
        />
      </ListGroup>
      <Text variant="supporting" color="textSecondary">
        Events you organize pass to another player. Final results keep your score without your name,
        and a course you added stays if others use it.
      </Text>
      {isConfirming && (
        <Sheet title="Delete your account?" onClose={() => setIsConfirming(false)}>
          <Text color="textSecondary">
            Once you confirm it&apos;s you, your rounds, shots, swings and photos are gone for good.
          </Text>
          <Reauthentication actionLabel="Delete forever" isDestructive onConfirm={deleteAccount} />
        </Sheet>
      )}
    </Screen>
  );
}
