import { useTranslation } from 'react-i18next';
import { Card, DocumentRow, ListGroup, Text } from '../../components';

/** What the applicant sent: the cover note and the CV. */
export function ApplicationContent({ application }) {
  const { t } = useTranslation();
  return (
    <>
      <Card gap={6}>
        <Text variant="heading" role="heading">
          {t('applications.coverNote')}
        </Text>
        <Text selectable>{application.coverNote}</Text>
      </Card>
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
