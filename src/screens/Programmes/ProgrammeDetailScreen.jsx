import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useProgramme } from '../../api/programmes';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  Notice,
} from '../../components';
import { formatLongDate } from '../../utils/dates';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import {
  AppliedActions,
  PostingHeaderActions,
  ReviewerActions,
} from '../Applicants/DetailActions';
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
  const message = t('programmes.shareMessage', {
    title: programme.title,
    organisation: programme.organisation.name,
    date: formatLongDate(programme.deadline),
  });
  return (
    <PostingHeaderActions
      targetType="programme"
      posting={programme}
      author={programme.provider}
      shareMessage={message}
    />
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
