// A user's name, address and role.
import { ROLE_NAMES } from '@cellhaul/domain';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/design.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { userText } from '../../locales/accounts.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

export function UserBadges({ user }) {
  return (
    <BadgeRow>
      <Badge tone={user.active ? 'accent' : 'neutral'} label={ROLE_NAMES[user.role]} />
      {!user.active && <Badge tone="danger" label={userText.deactivated} />}
    </BadgeRow>
  );
}

function Avatar({ name }) {
  const { background } = useTheme().tones.accent;
  const initials = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <Text variant="heading" tone="accent" maxFontSizeMultiplier={1}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

export function UserCard({ user }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <Avatar name={user.name} />}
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
  avatar: { alignItems: 'center', justifyContent: 'center', width: 56, height: 56, borderRadius: RADII.pill },
  text: { flex: 1, gap: SPACING.tight },
});
