import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDecideCase, useReportCase } from '../../api/moderation';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  Column,
  DetailScreen,
  Header,
  ListGroup,
  MemberRow,
  Notice,
  Row,
  Section,
  Skeleton,
  Tag,
  Text,
  useSheet,
} from '../../components';
import {
  AuthoredCardPlaceholder,
  TextCardPlaceholder,
} from '../../components/states/Placeholders';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { DecisionSheet } from './DecisionSheet';
import { describeKind, describeMemberHistory } from './moderationLabels';
import { ReportedContent } from './ReportedContent';

function ReportRow({ report: { reporter, reason, details, createdAt } }) {
  const { t } = useTranslation();
  return (
    <Row gap={12} align="flex-start">
      <Avatar name={reporter.name} url={reporter.avatarUrl} />
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong">{t(`safety.reasons.${reason}.title`)}</Text>
        {details ? <Text selectable>{details}</Text> : null}
        <Text variant="secondary">
          {joinDetails(reporter.name, formatElapsedTime(createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

function CaseDetails({ reportCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, reports, reportCount } = reportCase;
  return (
    <>
      <ReportedContent reportCase={reportCase} />
      <ListGroup>
        <MemberRow
          member={author}
          subtitle={describeMemberHistory(t, author)}
          trailing={
            author.suspendedAt ? (
              <Tag tone="error" label={t('moderation.member.suspended')} />
            ) : null
          }
          onPress={() =>
            navigation.navigate(MODERATION_ROUTES.memberRecord, {
              userId: author.id,
            })
          }
        />
      </ListGroup>
      {reportCount > 0 ? (
        <Section title={t('moderation.reportCount', { count: reportCount })}>
          <Card gap={16}>
            {reports.map(report => (
              <ReportRow key={report.id} report={report} />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}

function ClosedCaseNotice({ decision }) {
  const { t } = useTranslation();
  const message = decision
    ? t(`moderation.case.outcomes.${decision.action}`, {
        note: decision.reason,
      })
    : t('errors.CASE_CLOSED');
  return (
    <Notice tone="neutral" icon="check-circle-outline" message={message} />
  );
}

function CaseDecisionBar({ reportCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissalSheet = useSheet();
  const removalSheet = useSheet();
  const { mutateAsync: decideCase } = useDecideCase(reportCase);
  const { targetType, author, content, contentHash, reportCount } = reportCase;
  const sheetProps = {
    subtitle: joinDetails(
      describeKind(t, content?.kind ?? targetType).label,
      author.name,
    ),
    onDecided: () => navigation.goBack(),
  };
  return (
    <>
      <ActionBar>
        {reportCount > 0 ? (
          <Row>
            <Button
              variant="tonal"
              flex={1}
              label={t('moderation.decisions.dismiss.action')}
              requiresNetwork
              onPress={dismissalSheet.open}
            />
            <Button
              variant="danger"
              flex={1}
              label={t('moderation.decisions.remove.action')}
              requiresNetwork
              isDisabled={!content}
              onPress={removalSheet.open}
            />
          </Row>
        ) : (
          <ClosedCaseNotice decision={reportCase.lastDecision} />
        )}
      </ActionBar>
      <DecisionSheet
        {...sheetProps}
        sheet={dismissalSheet}
        decision="dismiss"
        consequence={t('moderation.decisions.dismiss.consequence', {
          context: content?.moderationStatus,
        })}
        onSubmit={note =>
          decideCase({ outcome: 'dismissed', note, contentHash })
        }
      />
      <DecisionSheet
        {...sheetProps}
        sheet={removalSheet}
        decision="remove"
        isDestructive
        consequence={t('moderation.decisions.remove.consequence', {
          context: content?.kind,
        })}
        onSubmit={note => decideCase({ outcome: 'removed', note, contentHash })}
      />
    </>
  );
}

export function ReportCaseScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useReportCase(route.params)}
      header={<Header title={t('moderation.case.title')} />}
      skeleton={
        <Skeleton>
          <AuthoredCardPlaceholder />
          <TextCardPlaceholder />
        </Skeleton>
      }
      renderContent={reportCase => <CaseDetails reportCase={reportCase} />}
      renderFooter={reportCase => (
        <CaseDecisionBar key={reportCase.targetId} reportCase={reportCase} />
      )}
    />
  );
}
