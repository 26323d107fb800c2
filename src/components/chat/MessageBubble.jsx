import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { formatTime } from '../../utils/dates';
import { Icon } from '../content/Icon';
import { LinkedText } from '../content/LinkedText';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';

const TAIL_RADIUS = 4;

function describeDelivery(t, { sequence, errorCode }) {
  if (sequence) {
    return { icon: 'check', label: t('chat.sent') };
  }
  return errorCode
    ? { icon: 'alert-circle-outline', label: t('chat.notSent') }
    : { icon: 'clock-outline', label: t('chat.sending') };
}

function DeliveryStatus({ message }) {
  const { t } = useTranslation();
  const { icon, label } = describeDelivery(t, message);
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={14} color="onHero" />
    </View>
  );
}

export function MessageBubble({ message, isOwn, authorName, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sideStyle = isOwn
    ? [styles.own, { backgroundColor: colors.brand, borderColor: colors.brand }]
    : [
        styles.incoming,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ];
  return (
    <Touchable
      role="article"
      accessibilityActions={[
        { name: 'longpress', label: t('chat.messageOptions') },
      ]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, sideStyle]}
    >
      {authorName ? (
        <Text variant="secondaryStrong" color="primary" numberOfLines={1}>
          {authorName}
        </Text>
      ) : null}
      <LinkedText text={message.body} color={isOwn ? 'onHero' : undefined} />
      <Row gap={3} justify="flex-end">
        <Text variant="caption" color={isOwn ? 'onHero' : 'textSecondary'}>
          {formatTime(message.createdAt)}
        </Text>
        {isOwn ? <DeliveryStatus message={message} /> : null}
      </Row>
    </Touchable>
  );
}

export function PlaceholderBubble() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.bubble,
        styles.placeholder,
        { borderColor: colors.border },
      ]}
    >
      <Icon name="eye-off-outline" size={16} />
      <Text variant="secondary">{t('chat.placeholder')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
    paddingHorizontal: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.hero,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS },
  placeholder: { gap: 6, paddingBottom: 8, borderWidth: 1 },
});
