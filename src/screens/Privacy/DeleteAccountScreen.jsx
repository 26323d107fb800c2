import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionPreview } from '../../api/privacy';
import {
  Column,
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Notice,
  RowListSkeleton,
  Section,
  SkeletonBlock,
  SwitchRow,
  Text,
} from '../../components';
import { PRIVACY_ROUTES } from '../../utils/routes/privacy';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionConsequences } from './DeletionConsequences';
import { ForfeitedCoins } from './ForfeitedCoins';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const [shouldErasePosts, setShouldErasePosts] = useState(false);

  // The button is not pinned, so that a member scrolls past every consequence first.
  function renderContent(preview) {
    return (
      <>
        <Column gap={4}>
          <Text variant="title" role="heading">
            {t('deletion.heading')}
          </Text>
          <Text color="textSecondary">{t('deletion.introduction')}</Text>
        </Column>
        <ListGroup>
          <ListRow
            icon="tray-arrow-down"
            title={t('deletion.exportTitle')}
            subtitle={t('deletion.exportHint')}
            onPress={() => navigation.navigate(PRIVACY_ROUTES.dataExport)}
          />
        </ListGroup>
        <ForfeitedCoins preview={preview} />
        {preview.openWithdrawalCount > 0 ? (
          <Notice
            tone="success"
            icon="bank-check"
            message={t('deletion.openWithdrawal')}
          />
        ) : null}
        <DeletionConsequences effectCounts={preview.effectCounts} />
        <Section title={t('deletion.posts.title')}>
          <Text color="textSecondary">{t('deletion.posts.explanation')}</Text>
          <ListGroup>
            <SwitchRow
              title={t('deletion.posts.erase')}
              value={shouldErasePosts}
              onChange={setShouldErasePosts}
            />
          </ListGroup>
        </Section>
        <DeleteAccountButton
          forfeitedCoins={preview.coinBalance + preview.unreleasedCoins}
          shouldErasePosts={shouldErasePosts}
        />
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('deletion.title')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock height={40} />
        </RowListSkeleton>
      }
      renderContent={renderContent}
    />
  );
}
