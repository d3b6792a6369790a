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

/** Edits the pars of a loaded course that has no imported ones, or else its stroke indexes. */
export function CourseScorecardScreen() {
  const { courseId } = useRoute().params;
  const { courseStore } = useSession();
  const selectCourse = useCourseSelection();
  const course = useCourse(courseId).data;
  const { hasImportedPars } = course;
  const draft = useScorecardDraft(course.holes);
  const save = useAction(
    async () => {
      await courseStore.saveScorecard(
        courseId,
        draft.validateHoles({ needsStrokeIndexes: hasImportedPars }),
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
    <Screen
      header={<Header title={hasImportedPars ? 'Stroke indexes' : 'Course pars'} />}
      footer={footer}
    >
      <Text color="textSecondary">
        {hasImportedPars
          ? `Handicap strokes go to the hardest holes first. Copy the SI or HCP row from the ${course.name} scorecard.`
          : `Copy the pars from the ${course.name} scorecard. You only need to do this once.`}
      </Text>
      <ScorecardEditor draft={draft} hasFixedPars={hasImportedPars} />
    </Screen>
  );
}
