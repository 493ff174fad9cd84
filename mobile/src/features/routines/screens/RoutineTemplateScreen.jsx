import { routineContent } from '@wellness/core/routines';
import { ActionButton, Page } from '@/shared/components';
import { RoutineOutline } from '../components/RoutineOutline';
import { routineAccent } from '../utils/describe';

export function RoutineTemplateScreen({ navigation, route }) {
  const { template } = route.params;
  const routine = { ...routineContent(template), sourceTemplateId: template.id };
  return (
    <Page
      back
      title={template.name}
      subtitle={template.description}
      footer={
        <ActionButton
          label="Use this template"
          color={routineAccent(template)}
          onPress={() => navigation.navigate('RoutineEditor', { routine })}
        />
      }
    >
      <RoutineOutline routine={template} />
    </Page>
  );
}
