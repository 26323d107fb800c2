import { useTranslation } from 'react-i18next';
import { Column, DocumentRow, ListGroup, Text } from '../../components';
import { TextCard } from '../Applicants/TextCard';

/** What the applicant sent: the statement and the documents. */
export function ProgrammeSubmission({ application }) {
  const { t } = useTranslation();
  return (
    <>
      <TextCard
        title={t('programmes.statement')}
        text={application.statement}
      />
      {application.docs.map(({ label, ...file }) => (
        <Column key={label + file.url} gap={6}>
          <Text variant="secondaryStrong" color="textSecondary">
            {label || t('programmes.supportingDocument')}
          </Text>
          <ListGroup>
            <DocumentRow {...file} />
          </ListGroup>
        </Column>
      ))}
    </>
  );
}
