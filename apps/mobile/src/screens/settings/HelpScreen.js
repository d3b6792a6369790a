import { QuestionRow } from '../../components/settings/QuestionRow.js';
import { SummaryCard } from '../../components/settings/SummaryCard.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Button, Header, ListGroup, ListRow, Screen } from '../../design-system/index.js';
import { useLinkOpening } from '../../hooks/settings/useLinkOpening.js';
import { useServerConfig } from '../../hooks/useServerConfig.js';

const ANSWERS_BY_QUESTION = {
  'Can I play with no signal?':
    'Yes, on any course listed under Downloaded. Every score is saved on your phone first, and syncs when you have signal again.',
  'Why does it say Weak GPS?':
    "Your phone isn't sure where you are to within 15 meters. Step away from trees and buildings, and check that Pipit has precise location.",
  'What if my course is missing?':
    'Tap Start round, then Add a course, and copy the pars from the scorecard. You can keep score there right away.',
  'How do I correct a score?':
    'Open the round and tap the hole on its scorecard. That works for finished rounds too.',
  'Can I use Pipit in a competition?':
    'Turn on Competition mode when you set up the round. It hides elevation, adjusted distance and club suggestions. Check the local rules too.',
  'How do friends follow my event?':
    'Send them the event ID. They join from the Events tab, as a player or in the gallery.',
  'How do I move to a new phone?':
    "Sign out on the old phone, which warns you if anything hasn't synced. Then sign in on the new one.",
};

export function HelpScreen() {
  const { systemSettings } = usePlatform();
  const { supportEmail } = useServerConfig();
  const openLink = useLinkOpening();

  return (
    <Screen header={<Header title="Help and support" />}>
      <SummaryCard
        title="Stuck in the rough?"
        message={
          supportEmail
            ? `Find an answer below, or write to ${supportEmail}.`
            : 'These answers should get you back on the fairway.'
        }
      >
        {supportEmail && (
          <Button
            label="Email support"
            icon="mail-outline"
            variant="accent"
            onPress={() => openLink(`mailto:${supportEmail}`)}
          />
        )}
      </SummaryCard>
      <ListGroup>
        {Object.entries(ANSWERS_BY_QUESTION).map(([question, answer]) => (
          <QuestionRow key={question} question={question} answer={answer} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="options-outline"
          title="Phone permissions"
          subtitle="Location, camera and photos"
          onPress={() => systemSettings.openAppSettings()}
        />
      </ListGroup>
    </Screen>
  );
}
