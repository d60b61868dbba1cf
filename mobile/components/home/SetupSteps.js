// Leads the first users of an empty project through the steps that their role allows.
import { hasPermission } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { homeText } from '../../locales/home.js';
import { unitListText } from '../../locales/units.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

const STEPS = [
  { name: 'invite', permission: 'inviteUsers', icon: 'people', path: '/users/new' },
  { name: 'reviewTemplates', permission: 'editTemplates', icon: 'list', path: '/templates' },
  { name: 'addSite', permission: 'manageSites', icon: 'location', path: '/sites/new' },
  { name: 'importUnits', permission: 'registerUnits', icon: 'grid', path: '/units/import' },
  { name: 'register', permission: 'registerUnits', icon: 'scan', path: '/units/new' },
];

export function SetupSteps() {
  const user = useCurrentUser();
  return (
    <>
      <Section title={homeText.setupTitle}>
        {STEPS.filter(({ permission }) => hasPermission(user, permission)).map(({ name, icon, path }) => (
          <Row
            key={name}
            {...homeText.setupSteps[name]}
            icon={icon}
            tone="accent"
            onPress={() => router.navigate(path)}
          />
        ))}
      </Section>
      <EmptyState icon="stats-chart" title={unitListText.empty} message={homeText.emptyHint} />
    </>
  );
}
