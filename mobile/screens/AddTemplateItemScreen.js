// Adds an item to the checklist template of the route's `stage`.
import { useLocalSearchParams } from 'expo-router';
import { TemplateItemForm } from '../components/templates/TemplateItemForm.js';
import { useTemplateMutations } from '../hooks/templates.js';
import { templateText } from '../locales/checklists.js';

export function AddTemplateItemScreen() {
  const { stage } = useLocalSearchParams();
  const { addItem } = useTemplateMutations();
  return <TemplateItemForm title={templateText.addTo(stage)} onSubmit={(fields) => addItem({ ...fields, stage })} />;
}
