import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../api/auth';
import { useApi } from '../../api/context';
import {
  Card,
  Header,
  IconCircle,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components';
import { openLink } from '../../components/content/LinkedText';
import { DisputeStatement } from '../../components/money/DisputeStatement';

/** Ends the sign-in of a suspended member. `note` is the reason that staff gave. */
export function SuspendedAccount({ note }) {
  const { t } = useTranslation();
  const { apiUrl } = useApi();
  const supportEmail = useServerConfig().data?.supportEmail;
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <Card>
          <Row gap={12}>
            <IconCircle name="account-lock-outline" tone="error" size={48} />
            <Text variant="header" role="heading" aria-live="polite">
              {t('moderation.suspension.title')}
            </Text>
          </Row>
          <Text color="textSecondary">
            {t('moderation.suspension.message')}
          </Text>
          {note ? (
            <DisputeStatement label={t('moderation.reason')} text={note} />
          ) : null}
        </Card>
        <ListGroup>
          {supportEmail ? (
            <ListRow
              icon="email-outline"
              title={t('moderation.suspension.appeal')}
              subtitle={supportEmail}
              onPress={() => openLink(`mailto:${supportEmail}`)}
            />
          ) : null}
          <ListRow
            icon="open-in-new"
            title={t('moderation.suspension.data')}
            subtitle={t('moderation.suspension.dataHint')}
            onPress={() => openLink(`${apiUrl}/delete-account`)}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
