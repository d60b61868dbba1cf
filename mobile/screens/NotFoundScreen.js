// Shown for a link that matches no route.
import { router } from 'expo-router';
import { EmptyState } from '../components/ui/EmptyState.js';
import { errorText, tabText } from '../locales/common.js';

export function NotFoundScreen() {
  return (
    <EmptyState
      icon="compass"
      {...errorText.notFound}
      action={{ label: tabText.index, onPress: () => router.replace('/') }}
    />
  );
}
