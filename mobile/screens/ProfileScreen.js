// The Profile tab: the user, what is on this phone, management, appearance and signing out.
import { hasPermission } from '@cellhaul/domain';
import { router } from 'expo-router';
import { MenuSheet } from '../components/feedback/MenuSheet.js';
import { Screen } from '../components/layout/Screen.js';
import { ScrollContent } from '../components/layout/ScrollContent.js';
import { Button } from '../components/ui/Button.js';
import { Row } from '../components/ui/Row.js';
import { Section } from '../components/ui/Section.js';
import { UserCard } from '../components/users/UserCard.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useCurrentUser, useServices } from '../contexts/UserContext.js';
import { useOfflineManifest } from '../hooks/offline.js';
import { useIsOnline, useTask } from '../hooks/queries.js';
import { useQueueCounts } from '../hooks/queue.js';
import { useSheet } from '../hooks/sheets.js';
import { profileText, userText } from '../locales/accounts.js';
import { dayLimitText } from '../locales/attention.js';
import { templateText } from '../locales/checklists.js';
import { queueText } from '../locales/queue.js';

const APPEARANCE_ICONS = { system: 'contrast', light: 'sunny', dark: 'moon' };

const MANAGEMENT_LINKS = [
  { permission: 'manageUsers', title: userText.title, detail: userText.hint, icon: 'people', path: '/users' },
  {
    permission: 'editTemplates',
    title: templateText.title,
    detail: templateText.hint,
    icon: 'list',
    path: '/templates',
  },
  {
    permission: 'editTemplates',
    title: dayLimitText.title,
    detail: dayLimitText.hint,
    icon: 'hourglass',
    path: '/day-limits',
  },
];

function AppearanceRow() {
  const { appearance: selectedAppearance, changeAppearance } = useTheme();
  const { sheet, openSheet } = useSheet();
  const change = useTask(changeAppearance);
  const choices = Object.entries(APPEARANCE_ICONS).map(([appearance, icon]) => ({
    role: 'radio',
    isChecked: appearance === selectedAppearance,
    icon,
    title: profileText.appearances[appearance],
    onPress: () => change.run(appearance),
  }));
  return (
    <>
      <Row
        icon={APPEARANCE_ICONS[selectedAppearance]}
        title={profileText.appearance}
        detail={profileText.appearances[selectedAppearance]}
        onPress={() => openSheet(MenuSheet, { title: profileText.appearance, choices })}
      />
      {sheet}
    </>
  );
}

function PhoneSection({ manifest }) {
  const queueCounts = useQueueCounts();
  const queueTone = queueCounts.unsentCount > 0 ? 'warning' : 'success';
  return (
    <Section title={profileText.thisPhone}>
      <Row
        icon={queueCounts.unsentCount > 0 ? 'cloud-upload' : 'cloud-done'}
        tone={queueCounts.failedCount > 0 ? 'danger' : queueTone}
        title={queueText.title}
        detail={queueText.summary(queueCounts)}
        value={queueCounts.unsentCount}
        onPress={() => router.navigate('/queue')}
      />
      <Row
        icon="download"
        title={profileText.offlineUnits}
        detail={
          manifest
            ? profileText.offlineUnitCount(manifest.storedUnitCount, manifest.units.length)
            : profileText.offlineUnitsPending
        }
      />
      <AppearanceRow />
    </Section>
  );
}

function SignOutButton() {
  const { signOut } = useServices();
  const { askConfirmation } = useFeedback();
  const { unsentCount } = useQueueCounts();
  const isOnline = useIsOnline();

  const signingOut = useTask(async () => {
    const isSafe = unsentCount === 0 && isOnline;
    if (isSafe || (await askConfirmation(profileText.signOutQuestion({ unsentCount, isOnline })))) await signOut();
  });
  return <Button label={profileText.signOut} icon="log-out-outline" tone="danger" onPress={signingOut.run} />;
}

export function ProfileScreen() {
  const user = useCurrentUser();
  const manifestQuery = useOfflineManifest();
  return (
    <Screen isTab title={profileText.title} updatedAt={manifestQuery.updatedAt}>
      <ScrollContent>
        <UserCard user={user} />
        <PhoneSection manifest={manifestQuery.data} />
        <Section title={profileText.management}>
          {MANAGEMENT_LINKS.filter(({ permission }) => hasPermission(user, permission)).map(
            ({ title, detail, icon, path }) => (
              <Row key={path} icon={icon} title={title} detail={detail} onPress={() => router.navigate(path)} />
            ),
          )}
        </Section>

        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
