import { useTranslation } from 'react-i18next';
import { DocumentRow, ListGroup, TextCard } from '../../components';

/** What the applicant sent: the statement and the documents. */
export function ProgrammeSubmission({ application }) {
  const { t } = useTranslation();
  return (
    <>
      <TextCard
        selectable
        title={t('programmes.statement')}
        text={application.statement}
      />
      {application.docs.length > 0 ? (
        <ListGroup>
          {application.docs.map(({ label, ...file }) => (
            <DocumentRow
              key={label + file.url}
              label={label || t('programmes.supportingDocument')}
              {...file}
            />
          ))}
        </ListGroup>
      ) : null}
    </>
  );
}
