import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { joinDetails } from '../../utils/format';

/** The band across the top of a case's card. It is red when the reports have hidden the item. */
export function ReportSummary({ reportCount, reasons, moderationStatus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isHidden = moderationStatus === 'hidden';
  const color = isHidden ? 'error' : 'text';
  const backgroundColor = isHidden
    ? colors.errorContainer
    : colors.surfaceVariant;
  return (
    <Row gap={10} style={[styles.band, { backgroundColor }]}>
      <Icon name="flag-outline" color={color} />
      <Column flex={1}>
        <Text variant="bodyStrong" color={color}>
          {t('moderation.reportCount', { count: reportCount })}
        </Text>
        <Text variant="secondary" color={color}>
          {joinDetails(
            ...reasons.map(reason => t(`safety.reasons.${reason}.title`)),
          )}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding of the card.
  band: {
    marginTop: -14,
    marginHorizontal: -14,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
});
