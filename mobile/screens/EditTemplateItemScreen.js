// Edits or retires a checklist template item.
import { ApiError } from '@cellhaul/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { TemplateItemForm } from '../components/templates/TemplateItemForm.js';
import { Button } from '../components/ui/Button.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useTask } from '../hooks/queries.js';
import { useTemplateItems, useTemplateMutations } from '../hooks/templates.js';
import { templateText } from '../locales/checklists.js';
import { navigateBack } from '../utils/navigation.js';

export function EditTemplateItemScreen() {
  const { itemId } = useLocalSearchParams();
  const navigation = useNavigation();
  const { data: templateItems, error } = useTemplateItems();
  const { updateItem, retireItem } = useTemplateMutations();
  const { askConfirmation, showSuccess } = useFeedback();
  const query = {
    data: templateItems?.find(({ id }) => id === itemId),
    error: templateItems ? new ApiError('CHECKLIST_ITEM_NOT_FOUND') : error,
  };

  const retirement = useTask(async () => {
    if (!(await askConfirmation(templateText.retireQuestion))) return;
    await retireItem(itemId);
    showSuccess(templateText.retired);
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <QueryScreen title={templateText.edit} query={query}>
      {(item) => (
        <TemplateItemForm
          title={templateText.edit}
          item={item}
          onSubmit={(_fields, changes) => updateItem(itemId, changes)}
        >
          <Button label={templateText.retire} tone="danger" isLoading={retirement.isRunning} onPress={retirement.run} />
        </TemplateItemForm>
      )}
    </QueryScreen>
  );
}
