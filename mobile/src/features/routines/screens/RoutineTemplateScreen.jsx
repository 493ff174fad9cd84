import { routineContent } from '@wellness/core/routines';
import { useState } from 'react';
import { ActionButton, Page } from '@/shared/components';
import { RoutineEditorPanel } from '../components/RoutineEditorPanel';
import { RoutineOutline } from '../components/RoutineOutline';
import { routineAccent } from '../utils/describe';

export function RoutineTemplateScreen({ navigation, route }) {
  const { template } = route.params;
  const [editing, setEditing] = useState(false);
  return (
    <Page
      back
      title={template.name}
      subtitle={template.description}
      footer={
        <ActionButton label="Use this template" color={routineAccent(template)} onPress={() => setEditing(true)} />
      }
    >
      <RoutineOutline routine={template} />
      {editing && (
        <RoutineEditorPanel
          routine={{ ...routineContent(template), sourceTemplateId: template.id }}
          onSaved={() => navigation.goBack()}
          onClose={() => setEditing(false)}
        />
      )}
    </Page>
  );
}
