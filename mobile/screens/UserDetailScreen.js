// One user: their work and last activity, and the button that deactivates or reactivates them.
import { canManageUser } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '../components/layout/Screen.js';
import { QueryContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { Row } from '../components/ui/Row.js';
import { Section } from '../components/ui/Section.js';
import { UserCard } from '../components/users/UserCard.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { useTask } from '../hooks/queries.js';
import { useCurrentTime } from '../hooks/timers.js';
import { useUser, useUserMutations } from '../hooks/users.js';
import { userText } from '../locales/accounts.js';
import { openUnitList } from '../utils/navigation.js';

function ActivationButton({ user }) {
  const { updateUser } = useUserMutations();
  const { askConfirmation, showSuccess } = useFeedback();
  const change = useTask(async () => {
    if (user.active && !(await askConfirmation(userText.deactivateQuestion(user)))) return;
    showSuccess(userText.activeChanged(await updateUser(user, { active: !user.active })));
  });

  const buttonProps = user.active ? { label: userText.deactivate, tone: 'danger' } : { label: userText.reactivate };
  return <Button {...buttonProps} isLoading={change.isRunning} onPress={change.run} />;
}

function UserDetail({ user, canManage }) {
  const currentTime = useCurrentTime();
  const openAssignments = () => openUnitList({ assignedEngineerId: user.id, engineerName: user.name });
  return (
    <>
      <UserCard user={user} />
      <Section title={userText.work}>
        {(user.role === 'engineer' || user.openAssignmentCount > 0) && (
          <Row
            icon="battery-half"
            title={userText.openAssignments(user.openAssignmentCount)}
            onPress={openAssignments}
          />
        )}
        <Row icon="sync" title={userText.lastSynced(user.lastActiveAt, currentTime)} />
      </Section>
      {canManage && <ActivationButton user={user} />}
    </>
  );
}

export function UserDetailScreen() {
  const { userId } = useLocalSearchParams();
  const currentUser = useCurrentUser();
  const query = useUser(userId);
  const canManage = query.data && canManageUser(currentUser, query.data);
  const editAction = {
    label: userText.edit,
    icon: 'create-outline',
    onPress: () => router.navigate(`/users/${userId}/edit`),
  };

  return (
    <Screen title={userText.detailTitle} updatedAt={query.updatedAt} actions={[canManage && editAction]}>
      <QueryContent query={query}>{(user) => <UserDetail user={user} canManage={canManage} />}</QueryContent>
    </Screen>
  );
}
