import { useTranslation } from 'react-i18next';
import { Column, IconCircle, Row, Tag, Text } from '../../components';
import { describeKind } from './moderationLabels';

const STATUS_TAGS = {
  hidden: { tone: 'warning', icon: 'eye-off-outline' },
  removed: { tone: 'error', icon: 'close-circle-outline' },
};

/** Names the kind of a reported item, and its status if members cannot see it. */
export function KindHeading({ kind, moderationStatus, subtitle }) {
  const { t } = useTranslation();
  const { icon, label } = describeKind(t, kind);
  const statusTag = STATUS_TAGS[moderationStatus];
  return (
    <Row gap={12}>
      <IconCircle name={icon} />
      <Column flex={1}>
        <Text variant="heading">{label}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      {statusTag ? (
        <Tag
          {...statusTag}
          label={t(`moderation.statuses.${moderationStatus}`)}
        />
      ) : null}
    </Row>
  );
}
