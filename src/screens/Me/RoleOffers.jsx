import { useTranslation } from 'react-i18next';
import { ListGroup, RouteRow, Section } from '../../components';
import { MEMBER_ROLES } from '../../utils/roles';

/** Links to the screen of each role that is not among `enabledRoles`. That screen offers to enable it. */
export function RoleOffers({ enabledRoles }) {
  const { t } = useTranslation();
  const roles = MEMBER_ROLES.filter(({ name }) => !enabledRoles.includes(name));
  if (roles.length === 0) {
    return null;
  }
  return (
    <Section title={t('me.offersTitle')}>
      <ListGroup>
        {roles.map(({ name, icon, route }) => (
          <RouteRow
            key={name}
            icon={icon}
            title={t(`me.offers.${name}.title`)}
            subtitle={t(`me.offers.${name}.hint`)}
            route={route}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
