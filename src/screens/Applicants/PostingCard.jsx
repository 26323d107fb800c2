import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionSheet,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Tag,
  Text,
  useSheet,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';

/** The card of `posting`, a reviewer's own job or programme, with its applicant counts and a menu of `actions`. */
export function PostingCard({
  posting,
  subtitle,
  statusTag,
  actions,
  onPress,
}) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { title, applicantCount, newApplicantCount } = posting;
  return (
    <View>
      <Card onPress={onPress}>
        <Column style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
        <ModerationNotice moderationStatus={posting.moderationStatus} />
        <Row>
          <Row flex={1} canWrap>
            <Icon name="account-multiple-outline" size={20} color="primary" />
            <Text variant="bodyStrong" color="primary">
              {t('jobs.applicantCount', { count: applicantCount })}
            </Text>
            {newApplicantCount > 0 ? (
              <Tag
                tone="warning"
                label={t('applicants.newCount', { count: newApplicantCount })}
              />
            ) : null}
          </Row>
          {statusTag}
        </Row>
      </Card>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t('common.optionsFor', { name: title })}
        onPress={sheet.open}
        style={styles.menuButton}
      />
      <ActionSheet sheet={sheet} title={title} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: 32 },
  menuButton: { position: 'absolute', top: 6, right: 2 },
});
