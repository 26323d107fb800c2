import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, RemoteImage, Row, Text } from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { KindHeading } from './KindHeading';
import { ReportSummary } from './ReportSummary';

function Preview({ preview: { title, excerpt, imageUrl } }) {
  return (
    <Row gap={12} align="flex-start">
      <Column flex={1} gap={2}>
        {title ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {excerpt ? <Text numberOfLines={title ? 2 : 3}>{excerpt}</Text> : null}
      </Column>
      {imageUrl ? (
        <RemoteImage url={imageUrl} variant="avatar" style={styles.thumbnail} />
      ) : null}
    </Row>
  );
}

export function CaseCard({ reportCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    targetType,
    targetId,
    author,
    preview,
    reportCount,
    reasons,
    createdAt,
  } = reportCase;
  return (
    <Card
      onPress={() =>
        navigation.navigate(MODERATION_ROUTES.reportCase, {
          targetType,
          targetId,
        })
      }
    >
      <ReportSummary
        reportCount={reportCount}
        reasons={reasons}
        moderationStatus={preview?.moderationStatus}
      />
      <KindHeading
        kind={preview?.kind ?? targetType}
        moderationStatus={preview?.moderationStatus}
        subtitle={joinDetails(author.name, formatElapsedTime(createdAt))}
      />
      {preview ? (
        <Preview preview={preview} />
      ) : (
        <Text color="textSecondary">{t('moderation.case.deleted')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: 8 },
});
