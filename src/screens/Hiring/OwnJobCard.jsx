import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateJob } from '../../api/hiring';
import {
  ActionSheet,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  showErrorToast,
  Tag,
  Text,
  useConfirm,
  useSheet,
} from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';

function useOwnJobActions(job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const updateJob = useUpdateJob(job.id);

  function setStatus(status) {
    updateJob.mutate({ status }, { onError: showErrorToast });
  }

  async function handleClose() {
    const isConfirmed = await confirm({
      title: t('hiring.close.title'),
      message: t('hiring.close.message'),
      confirmLabel: t('hiring.close.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStatus('closed');
    }
  }

  const closeAction = {
    icon: 'lock-outline',
    tone: 'error',
    title: t('hiring.close.action'),
    requiresNetwork: true,
    onPress: handleClose,
  };
  const reopenAction = {
    icon: 'lock-open-variant-outline',
    tone: 'success',
    title: t('hiring.reopen'),
    requiresNetwork: true,
    onPress: () => setStatus('open'),
  };
  return [
    {
      icon: 'eye-outline',
      title: t('hiring.viewRole'),
      onPress: () => navigation.navigate(JOB_ROUTES.detail, { jobId: job.id }),
    },
    {
      icon: 'pencil-outline',
      title: t('hiring.editRole'),
      requiresNetwork: true,
      onPress: () =>
        navigation.navigate(HIRING_ROUTES.jobEditor, { jobId: job.id }),
    },
    job.status === 'open' ? closeAction : reopenAction,
  ];
}

export function OwnJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const actions = useOwnJobActions(job);
  const location = job.remote ? t('jobs.remote') : getCountryName(job.country);
  return (
    <View>
      <Card
        onPress={() =>
          navigation.navigate(HIRING_ROUTES.applicants, { jobId: job.id })
        }
      >
        <Column style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              t(`jobs.types.${job.type}`),
              location,
              formatElapsedTime(job.createdAt),
            )}
          </Text>
        </Column>
        <Row>
          <Row flex={1} canWrap>
            <Icon name="account-multiple-outline" size={20} color="primary" />
            <Text variant="bodyStrong" color="primary">
              {t('jobs.applicantCount', { count: job.applicantCount })}
            </Text>
            {job.newApplicantCount > 0 ? (
              <Tag
                tone="warning"
                label={t('hiring.newApplicants', {
                  count: job.newApplicantCount,
                })}
              />
            ) : null}
          </Row>
          <Tag
            tone={job.status === 'open' ? 'success' : 'neutral'}
            label={t(`jobs.statuses.${job.status}`)}
          />
        </Row>
      </Card>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t('common.optionsFor', { name: job.title })}
        onPress={sheet.open}
        style={styles.menuButton}
      />
      <ActionSheet sheet={sheet} title={job.title} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: 32 },
  menuButton: { position: 'absolute', top: 6, right: 2 },
});
