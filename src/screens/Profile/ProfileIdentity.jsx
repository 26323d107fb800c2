import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Icon, Row, Text } from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatMonth } from '../../utils/dates';
import { BANNER_AVATAR_SIZE, BannerCard } from './BannerCard';

function Fact({ icon, text }) {
  return (
    <Row gap={4} style={styles.fact}>
      <Icon name={icon} size={16} />
      <Text variant="secondary">{text}</Text>
    </Row>
  );
}

/** The opening card of a profile. `children` go below the member's details. */
export function ProfileIdentity({ profile, children }) {
  const { t } = useTranslation();
  const { name, avatarUrl, headline, country, createdAt } = profile;
  return (
    <BannerCard
      avatar={<Avatar name={name} url={avatarUrl} size={BANNER_AVATAR_SIZE} />}
    >
      <Column gap={2}>
        <Text variant="title" role="heading">
          {name}
        </Text>
        {headline ? <Text>{headline}</Text> : null}
      </Column>
      <Row gap={14} rowGap={4} canWrap>
        {country ? (
          <Fact icon="map-marker-outline" text={getCountryName(country)} />
        ) : null}
        <Fact
          icon="calendar-outline"
          text={t('profile.memberSince', { month: formatMonth(createdAt) })}
        />
      </Row>
      {children}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
});
