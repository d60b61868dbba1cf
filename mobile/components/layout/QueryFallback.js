// What a screen shows in place of data that it does not have: the loading, offline or error state.
import { useServices } from '../../contexts/UserContext.js';
import { useIsOnline, useTask } from '../../hooks/queries.js';
import { commonText, errorText } from '../../locales/common.js';
import { isAccessError, NetworkError } from '../../services/errors.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { navigateBack } from '../../utils/navigation.js';
import { EmptyState, LoadingState } from '../ui/EmptyState.js';

export function QueryFallback({ query: { error, reload } }) {
  const { refreshScreen } = useServices();
  const isOnline = useIsOnline();
  const retry = useTask(reload ?? refreshScreen);
  const retryAction = { label: commonText.retry, isLoading: retry.isRunning, onPress: retry.run };

  if (isAccessError(error) || error?.status === 400) {
    const title = error.status === 400 ? errorText.notFound.title : error.message;
    return (
      <EmptyState
        icon="ban"
        tone="neutral"
        title={title}
        action={{ label: commonText.goBack, onPress: navigateBack }}
      />
    );
  }
  if (!isOnline || error instanceof NetworkError) {
    return <EmptyState icon="cloud-offline" tone="warning" {...errorText.notOnPhone} action={retryAction} />;
  }
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={errorText.loadFailed}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
