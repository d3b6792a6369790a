import { MAX_COURSE_NAME_LENGTH, newCourseSchema } from '@pipit/domain/courses';
import { useRoute } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { z } from 'zod';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { ScorecardEditor } from '../../components/courses/ScorecardEditor.js';
import { useSession } from '../../context/AuthContext.js';
import {
  Button,
  Column,
  FormTextField,
  Header,
  ListGroup,
  Screen,
  SwitchRow,
  Text,
} from '../../design-system/index.js';
import { useCourseSelection } from '../../hooks/courses/useCourseSelection.js';
import { useScorecardDraft } from '../../hooks/courses/useScorecardDraft.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const formSchema = z.object({ name: newCourseSchema.shape.name });

export function AddCourseScreen() {
  const { name: searchText, position } = useRoute().params;
  const { courseStore } = useSession();
  const selectCourse = useCourseSelection({ replacesScreen: true });
  const draft = useScorecardDraft();
  const [courseId] = useState(nanoid);
  const [isAtCourse, setIsAtCourse] = useState(false);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: searchText },
    async onSubmit({ name }) {
      await courseStore.addCourse({
        id: courseId,
        name,
        holes: draft.validateHoles(),
        ...(isAtCourse && position),
      });
      selectCourse(courseId);
    },
  });
  useDiscardConfirmation(form.formState.isDirty || draft.isEdited);

  const footer = (
    <Column gap="sm" isFlexible>
      <ErrorBanner error={form.submitError} />
      <Button label="Save course" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );

  return (
    <Screen header={<Header title="Add a course" />} footer={footer}>
      <Text color="textSecondary">
        Copy the pars from the scorecard. Stroke indexes are optional. Only you and the people in
        your events will see this course.
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label="Course name"
        errorMessage="Enter the name of the course."
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_COURSE_NAME_LENGTH}
      />
      {position && (
        <ListGroup>
          <SwitchRow
            title="I'm at the course now"
            subtitle="Lists it under Near me next time"
            isOn={isAtCourse}
            onChange={setIsAtCourse}
          />
        </ListGroup>
      )}
      <ScorecardEditor draft={draft} />
    </Screen>
  );
}
