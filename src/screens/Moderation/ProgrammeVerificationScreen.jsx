import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import {
  useDecideVerification,
  useProgrammeReview,
} from '../../api/moderation';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  Notice,
  Row,
  useSheet,
} from '../../components';
import { ProgrammeDetails } from '../Programmes/ProgrammeDetails';
import { DecisionSheet } from './DecisionSheet';
import { VerificationChecklist } from './VerificationChecklist';

function VerificationBar({
  programme: { id, title, revision, providerId, verified },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useUserId() === providerId;
  const declineSheet = useSheet();
  const verifySheet = useSheet();
  const { mutateAsync: decideVerification } = useDecideVerification(id);
  const sheetProps = { subtitle: title, onDecided: () => navigation.goBack() };
  return (
    <>
      <ActionBar>
        {isOwn ? (
          <Notice tone="warning" message={t('errors.CONFLICT_OF_INTEREST')} />
        ) : (
          <Row>
            <Button
              variant="danger"
              flex={1}
              label={t('moderation.decisions.decline.action')}
              requiresNetwork
              onPress={declineSheet.open}
            />
            {verified ? null : (
              <Button
                flex={1}
                label={t('moderation.decisions.verify.action')}
                requiresNetwork
                onPress={verifySheet.open}
              />
            )}
          </Row>
        )}
      </ActionBar>
      <DecisionSheet
        {...sheetProps}
        sheet={declineSheet}
        decision="decline"
        isDestructive
        onSubmit={reason =>
          decideVerification({ verified: false, revision, reason })
        }
      />
      <DecisionSheet
        {...sheetProps}
        sheet={verifySheet}
        decision="verify"
        onSubmit={reason =>
          decideVerification({ verified: true, revision, reason })
        }
      />
    </>
  );
}

export function ProgrammeVerificationScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useProgrammeReview(route.params.programmeId)}
      header={<Header title={t('moderation.verificationTitle')} />}
      renderContent={programme => (
        <ProgrammeDetails
          programme={programme}
          guidance={<VerificationChecklist />}
        />
      )}
      renderFooter={programme => (
        <VerificationBar key={programme.id} programme={programme} />
      )}
    />
  );
}
