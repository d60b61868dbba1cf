// A user's name, address and role.
import { ROLE_NAMES } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design.js';
import { userText } from '../../locales/accounts.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { IconTile } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

export function UserBadges({ user }) {
  return (
    <BadgeRow>
      <Badge tone={user.active ? 'accent' : 'neutral'} label={ROLE_NAMES[user.role]} />
      {!user.active && <Badge tone="danger" label={userText.deactivated} />}
    </BadgeRow>
  );
}

export function UserCard({ user }) {
  return (
    <Card style={styles.card}>
      <IconTile name="person" tone="accent" size={56} />
      <View style={styles.text}>
        <Text variant="heading">{user.name}</Text>
        <Text selectable variant="detail" isSecondary>
          {user.email}
        </Text>
        <UserBadges user={user} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  text: { flex: 1, gap: SPACING.tight },
});
