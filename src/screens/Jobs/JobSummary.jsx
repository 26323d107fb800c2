import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, CompanyLogo, Row, Tag, TagList, Text } from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';

/** The content of a job's card. `children` are further tags. A job that is not saved yet has no `createdAt`. */
export function JobSummary({ job, children }) {
  const { t } = useTranslation();
  return (
    <Column gap={10}>
      <Row gap={12} style={styles.heading}>
        <CompanyLogo name={job.company.name} url={job.company.logoUrl} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(job.company.name, getCountryName(job.country))}
          </Text>
        </Column>
      </Row>
      <TagList>
        {job.status === 'closed' ? (
          <Tag tone="error" label={t('jobs.statuses.closed')} />
        ) : null}
        <Tag label={job.remote ? t('jobs.remote') : t('jobs.onSite')} />
        <Tag label={t(`jobs.types.${job.type}`)} />
        {children}
      </TagList>
      <Row justify="space-between" rowGap={2} canWrap>
        <Text variant={job.salaryText ? 'bodyStrong' : 'secondary'}>
          {job.salaryText || t('jobs.payNotListed')}
        </Text>
        {job.createdAt ? (
          <Text variant="secondary">{formatElapsedTime(job.createdAt)}</Text>
        ) : null}
      </Row>
    </Column>
  );
}

// The padding keeps the title clear of JobCard's save button.
const styles = StyleSheet.create({ heading: { paddingRight: 32 } });
