import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Notice,
  RowListSkeleton,
  Section,
  Text,
} from '../../components';
import { MEMBER_ROLES } from '../../utils/roles';

/** Each row opens the role's own screen, which offers to enable the role if the member lacks it. */
function RoleSection({ title, roles, tone, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (roles.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {roles.map(({ name, icon, route }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings.roles.names.${name}`)}
            subtitle={t(`settings.roles.hints.${name}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
      {children}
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
            tone="success"
            roles={MEMBER_ROLES.filter(role => roles.includes(role.name))}
          >
            <Notice tone="neutral" message={t('settings.roles.pauseHint')} />
          </RoleSection>
          <RoleSection
            title={t('settings.roles.available')}
            roles={MEMBER_ROLES.filter(role => !roles.includes(role.name))}
          />
        </>
      )}
    />
  );
}
