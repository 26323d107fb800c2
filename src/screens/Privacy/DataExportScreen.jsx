import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportSummary } from '../../api/privacy';
import {
  ActionBar,
  Column,
  DetailScreen,
  Header,
  Hero,
  Icon,
  ListGroup,
  Notice,
  Row,
  RowListSkeleton,
  Section,
  SkeletonBlock,
  SwitchRow,
  Text,
} from '../../components';
import { formatFileSize } from '../../utils/format';
import { ExplanationRow } from './ExplanationRow';
import { ExportActions } from './ExportActions';
import { useDataExport } from './useDataExport';

const CONTENT_ICONS = {
  profile: 'account-outline',
  community: 'forum-outline',
  work: 'briefcase-outline',
  money: 'wallet-outline',
};

export function DataExportScreen() {
  const { t } = useTranslation();
  const query = useExportSummary();
  const dataExport = useDataExport();
  const [includesFiles, setIncludesFiles] = useState(true);

  function renderContent({ fileCount, fileByteCount }) {
    return (
      <>
        <Hero>
          <Row gap={16}>
            <Icon name="folder-zip-outline" size={44} color="coin" />
            <Column flex={1} gap={2}>
              <Text variant="header" color="onHero" role="heading">
                {t('dataExport.heading')}
              </Text>
              <Text color="onHero">{t('dataExport.introduction')}</Text>
            </Column>
          </Row>
        </Hero>
        {fileCount > 0 ? (
          <ListGroup>
            <SwitchRow
              icon="image-multiple-outline"
              title={t('dataExport.includeFiles')}
              subtitle={t('dataExport.fileSummary', {
                count: fileCount,
                size: formatFileSize(fileByteCount),
              })}
              value={includesFiles}
              isDisabled={!['idle', 'saved'].includes(dataExport.status)}
              onChange={setIncludesFiles}
            />
          </ListGroup>
        ) : null}
        <Section title={t('dataExport.contents.title')}>
          <ListGroup>
            {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
              <ExplanationRow
                key={name}
                icon={icon}
                title={t(`dataExport.contents.${name}.title`)}
                message={t(`dataExport.contents.${name}.message`)}
              />
            ))}
          </ListGroup>
        </Section>
        <Notice icon="lock-outline" message={t('dataExport.warning')} />
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('dataExport.title')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={104} />
        </RowListSkeleton>
      }
      renderContent={renderContent}
      renderFooter={({ fileByteCount }) => (
        <ActionBar>
          <ExportActions
            dataExport={dataExport}
            includesFiles={includesFiles}
            fileByteCount={fileByteCount}
          />
        </ActionBar>
      )}
    />
  );
}
