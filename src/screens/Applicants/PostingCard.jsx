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
  TagList,
  Text,
  useSheet,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { useTheme } from '../../providers/ThemeProvider';

function ApplicantCounts({ posting: { applicantCount, newApplicantCount } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasNewApplicants = newApplicantCount > 0;
  return (
    <Row
      style={[
        styles.counts,
        { borderColor: colors.border },
        hasNewApplicants && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name="account-multiple-outline" size={20} color="primary" />
      <Row flex={1} justify="space-between" canWrap>
        <Text variant="bodyStrong" color="primary">
          {t('jobs.applicantCount', { count: applicantCount })}
        </Text>
        {hasNewApplicants ? (
          <Tag
            tone="warning"
            label={t('applicants.newCount', { count: newApplicantCount })}
          />
        ) : null}
      </Row>
      <Icon name="chevron-right" color="primary" />
    </Row>
  );
}

/** The card of `posting`, a reviewer's own job or programme, with its applicant counts and a menu of `actions`. `children` are its tags. */
export function PostingCard({
  posting,
  leading,
  subtitle,
  actions,
  onPress,
  children,
}) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { title } = posting;
  return (
    <View>
      <Card gap={0} padding={0} onPress={onPress}>
        <Column gap={10} style={styles.details}>
          <Row gap={12} style={styles.heading}>
            {leading}
            <Column flex={1}>
              <Text variant="heading" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </Column>
          </Row>
          <TagList>{children}</TagList>
          <ModerationNotice moderationStatus={posting.moderationStatus} />
        </Column>
        <ApplicantCounts posting={posting} />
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
  details: { padding: 14 },
  counts: { padding: 12, paddingLeft: 14, borderTopWidth: 1 },
  heading: { paddingRight: 32 },
  menuButton: { position: 'absolute', top: 6, right: 2 },
});
