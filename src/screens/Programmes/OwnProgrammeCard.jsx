import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CompanyLogo, Tag } from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { PostingCard } from '../Applicants/PostingCard';
import { describeDeadline } from './deadlineLabels';
import { VerificationTag } from './VerificationTag';

export function OwnProgrammeCard({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { programmeId: programme.id };
  const actions = [
    {
      icon: 'eye-outline',
      title: t('programmes.view'),
      onPress: () => navigation.navigate(PROGRAMME_ROUTES.detail, params),
    },
    {
      icon: 'pencil-outline',
      title: t('programmes.editor.editTitle'),
      requiresNetwork: true,
      onPress: () => navigation.navigate(PROGRAMME_ROUTES.editor, params),
    },
  ];
  return (
    <PostingCard
      posting={programme}
      leading={
        <CompanyLogo
          name={programme.organisation.name}
          url={programme.organisation.logoUrl}
        />
      }
      subtitle={describeDeadline(programme)}
      actions={actions}
      onPress={() => navigation.navigate(PROGRAMME_ROUTES.applicants, params)}
    >
      <VerificationTag programme={programme} />
      <Tag label={t(`programmes.kinds.${programme.kind}`)} />
    </PostingCard>
  );
}
