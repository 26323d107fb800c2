import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useProgramme } from '../../api/programmes';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  IconButton,
  Notice,
} from '../../components';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { formatLongDate } from '../../utils/dates';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { AppliedActions, ReviewerActions } from '../Applicants/DetailActions';
import { PROGRAMME_WORKFLOW } from '../Applicants/workflows';
import { ProgrammeDetails } from './ProgrammeDetails';

function ProgrammeAction({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { programmeId: programme.id };
  if (programme.providerId === useUserId()) {
    return (
      <ReviewerActions
        onEdit={() => navigation.navigate(PROGRAMME_ROUTES.editor, params)}
        onViewApplicants={() =>
          navigation.navigate(PROGRAMME_ROUTES.applicants, params)
        }
      />
    );
  }
  if (programme.applicationId) {
    return (
      <AppliedActions
        workflow={PROGRAMME_WORKFLOW}
        posting={programme}
        message={t('programmes.alreadyApplied')}
      />
    );
  }
  if (!programme.isOpen) {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={t('errors.PROGRAMME_CLOSED')}
      />
    );
  }
  return (
    <Button
      label={t('jobs.apply')}
      requiresNetwork
      onPress={() => navigation.navigate(PROGRAMME_ROUTES.apply, params)}
    />
  );
}

function ProgrammeHeaderActions({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useDeviceAdapters();
  const message = t('programmes.shareMessage', {
    title: programme.title,
    organisation: programme.organisation.name,
    date: formatLongDate(programme.deadline),
  });
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(message)}
      />
      <ContentMenu
        targetType="programme"
        targetId={programme.id}
        author={programme.provider}
        title={programme.title}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}

export function ProgrammeDetailScreen({ route }) {
  const query = useProgramme(route.params.programmeId);
  return (
    <DetailScreen
      query={query}
      header={
        <Header
          actions={
            query.data ? (
              <ProgrammeHeaderActions programme={query.data} />
            ) : null
          }
        />
      }
      renderContent={programme => <ProgrammeDetails programme={programme} />}
      renderFooter={programme => (
        <ActionBar>
          <ProgrammeAction programme={programme} />
        </ActionBar>
      )}
    />
  );
}
