// Every user, with their role, last activity and, for engineers, open assignments.
import { router } from 'expo-router';
import { GroupedList } from '../components/layout/GroupedList.js';
import { Screen } from '../components/layout/Screen.js';
import { Toolbar } from '../components/layout/Toolbar.js';
import { DetailList } from '../components/ui/DetailList.js';
import { Row } from '../components/ui/Row.js';
import { SearchField } from '../components/ui/SearchField.js';
import { UserBadges } from '../components/users/UserCard.js';
import { usePermission } from '../contexts/UserContext.js';
import { useCurrentTime, useSearchText } from '../hooks/timers.js';
import { useUserList } from '../hooks/users.js';
import { userText } from '../locales/accounts.js';

function UserRow({ user, currentTime }) {
  const details = [
    user.role === 'engineer' && {
      icon: 'battery-half-outline',
      text: userText.openAssignments(user.openAssignmentCount),
    },
    { icon: 'sync', text: userText.lastSynced(user.lastActiveAt, currentTime) },
  ];
  return (
    <Row
      icon="person"
      title={user.name}
      badge={<UserBadges user={user} />}
      onPress={() => router.navigate(`/users/${user.id}`)}
    >
      <DetailList details={details} />
    </Row>
  );
}

export function UserListScreen() {
  const { search, ...searchField } = useSearchText();
  const query = useUserList({ search });
  const currentTime = useCurrentTime();
  const inviteAction = usePermission('inviteUsers') && {
    label: userText.invite,
    icon: 'person-add-outline',
    onPress: () => router.navigate('/users/new'),
  };

  return (
    <Screen title={userText.title} updatedAt={query.updatedAt} actions={[inviteAction]}>
      <Toolbar>
        <SearchField label={userText.search} {...searchField} />
      </Toolbar>
      <GroupedList query={query} isFiltered renderItem={(user) => <UserRow user={user} currentTime={currentTime} />} />
    </Screen>
  );
}
