// The work of one kind that needs the user's attention, longest waiting first.
import { useLocalSearchParams } from 'expo-router';
import { AttentionRow } from '../components/attention/AttentionRow.js';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { useAttentionItems } from '../hooks/attention.js';
import { attentionText } from '../locales/attention.js';

export function AttentionScreen() {
  const { kind } = useLocalSearchParams();
  const query = useAttentionItems(kind);
  return (
    <Screen title={attentionText.kinds[kind]} updatedAt={query.updatedAt}>
      <GroupedList
        query={query}
        emptyState={{ icon: 'checkmark-done', tone: 'success', ...attentionText.empty }}
        renderItem={(item) => <AttentionRow kind={kind} item={item} />}
      />
    </Screen>
  );
}
