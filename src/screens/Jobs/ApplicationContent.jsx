import { useTranslation } from 'react-i18next';
import { DocumentRow, ListGroup, TextCard } from '../../components';

/** What the applicant sent: the cover note and the CV. */
export function ApplicationContent({ application }) {
  const { t } = useTranslation();
  return (
    <>
      <TextCard
        selectable
        title={t('applications.coverNote')}
        text={application.coverNote}
      />
      {application.cvUrl ? (
        <ListGroup>
          <DocumentRow
            url={application.cvUrl}
            fileName={application.cvFileName}
            byteCount={application.cvByteCount}
          />
        </ListGroup>
      ) : null}
    </>
  );
}
