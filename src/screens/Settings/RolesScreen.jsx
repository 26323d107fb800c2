import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount, useDisableRole } from '../../api/account';
import {
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  RowListSkeleton,
  Section,
  showErrorToast,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components';
import { MEMBER_ROLES } from '../../utils/roles';

function EnabledRoleRow({ name, icon }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const disableRole = useDisableRole();
  const title = t(`settings.roles.names.${name}`);

  async function handleDisable() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.roles.disable.title', { role: title }),
      message: t(`settings.roles.disable.messages.${name}`),
      confirmLabel: t('settings.roles.disable.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disableRole.mutate(name, { onError: showErrorToast });
    }
  }

  return (
    <SwitchRow
      icon={icon}
      tone="success"
      title={title}
      subtitle={t(`settings.roles.hints.${name}`)}
      value={!disableRole.isPending}
      isDisabled={disableRole.isPending}
      requiresNetwork
      onChange={handleDisable}
    />
  );
}

/** Opens the role's own screen, which offers to enable the role. */
function AvailableRoleRow({ name, icon, route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`settings.roles.names.${name}`)}
      subtitle={t(`settings.roles.hints.${name}`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

function RoleSection({ title, roles, RowComponent }) {
  if (roles.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {roles.map(role => (
          <RowComponent key={role.name} {...role} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RolesScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useAccount()}
      header={<Header title={t('settings.roles.title')} />}
      skeleton={<RowListSkeleton />}
      renderContent={({ roles }) => (
        <>
          <Text color="textSecondary">{t('settings.roles.introduction')}</Text>
          <RoleSection
            title={t('settings.roles.enabled')}
            roles={MEMBER_ROLES.filter(role => roles.includes(role.name))}
            RowComponent={EnabledRoleRow}
          />
          <RoleSection
            title={t('settings.roles.available')}
            roles={MEMBER_ROLES.filter(role => !roles.includes(role.name))}
            RowComponent={AvailableRoleRow}
          />
        </>
      )}
    />
  );
}
