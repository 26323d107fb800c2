import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnProgrammes } from '../../api/programmes';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { OwnProgrammeCard } from './OwnProgrammeCard';
import { ProviderGate } from './ProviderGate';

function OwnProgrammeList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnProgrammes();

  function handleCreate() {
    const latestProgramme = query.firstPage?.items[0];
    navigation.navigate(PROGRAMME_ROUTES.editor, {
      defaultValues: latestProgramme && {
        organisationName: latestProgramme.organisationName,
        logoUrl: latestProgramme.organisation.logoUrl,
      },
    });
  }

  const footer = (
    <ActionBar>
      <Button
        icon="plus"
        label={t('programmes.provider.post')}
        requiresNetwork
        onPress={handleCreate}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={<Header title={t('programmes.provider.title')} />}
      query={query}
      footer={footer}
    >
      <PagedList
        query={query}
        renderItem={programme => <OwnProgrammeCard programme={programme} />}
        emptyState={
          <EmptyState
            icon="school-outline"
            title={t('programmes.provider.emptyTitle')}
            message={t('programmes.provider.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function MyProgrammesScreen() {
  return (
    <ProviderGate>
      <OwnProgrammeList />
    </ProviderGate>
  );
}
