import { useRoute } from '@react-navigation/native';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { ScorecardEditor } from '../../components/courses/ScorecardEditor.js';
import { useSession } from '../../context/AuthContext.js';
import { Button, Column, Header, Screen, Text } from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useCourseSelection } from '../../hooks/courses/useCourseSelection.js';
import { useScorecardDraft } from '../../hooks/courses/useScorecardDraft.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';

/** Asks for the pars of a loaded course that has none, or else for its missing stroke indexes. */
export function CourseScorecardScreen() {
  const { courseId } = useRoute().params;
  const { courseStore } = useSession();
  const selectCourse = useCourseSelection();
  const course = useCourse(courseId).data;
  const hasPars = course.holes.length > 0;
  const draft = useScorecardDraft(course.holes);
  const save = useAction(
    async () => {
      await courseStore.saveScorecard(
        courseId,
        draft.validateHoles({ needsStrokeIndexes: hasPars }),
      );
      selectCourse(courseId);
    },
    { isErrorInline: true },
  );
  useDiscardConfirmation(draft.isEdited);

  const footer = (
    <Column gap="sm" isFlexible>
      <ErrorBanner error={save.error} />
      <Button label="Save" isLoading={save.isRunning} onPress={save.run} />
    </Column>
  );

  return (
    <Screen header={<Header title={hasPars ? 'Stroke indexes' : 'Course pars'} />} footer={footer}>
      <Text color="textSecondary">
        {hasPars
          ? `Handicap strokes go to the hardest holes first. Copy the SI or HCP row from the ${course.name} scorecard.`
          : `Copy the pars from the ${course.name} scorecard. You only need to do this once.`}
      </Text>
      <ScorecardEditor draft={draft} hasFixedPars={hasPars} />
    </Screen>
  );
}
