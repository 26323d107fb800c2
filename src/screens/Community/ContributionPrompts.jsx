import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Hero,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { CONTENT_ROUTES } from '../../utils/routes/content';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';

const PROMPTS = [
  {
    section: 'mentors',
    icon: 'account-star-outline',
    tone: 'success',
    route: MENTOR_ROUTES.setup,
  },
  {
    section: 'pitches',
    icon: 'lightbulb-on-outline',
    tone: 'warning',
    route: PITCH_ROUTES.myPitches,
  },
  {
    section: 'businesses',
    icon: 'storefront-outline',
    tone: 'primary',
    route: BUSINESS_ROUTES.myBusiness,
  },
  {
    section: 'events',
    icon: 'calendar-plus',
    tone: 'success',
    route: CONTENT_ROUTES.eventEditor,
  },
  {
    section: 'articles',
    icon: 'pencil-outline',
    tone: 'warning',
    route: CONTENT_ROUTES.articleEditor,
  },
  {
    section: 'podcasts',
    icon: 'microphone-outline',
    tone: 'primary',
    route: CONTENT_ROUTES.podcastEditor,
  },
  {
    section: 'programmes',
    icon: 'school-outline',
    tone: 'success',
    route: PROGRAMME_ROUTES.myProgrammes,
  },
];

/** Invites the member to fill each section of `overview` that has no items. */
export function ContributionPrompts({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = PROMPTS.filter(
    ({ section }) => overview[section].length === 0,
  );
  if (prompts.length === 0) {
    return null;
  }
  return (
    <>
      <Hero>
        <Row gap={16}>
          <Column flex={1} gap={2}>
            <Text variant="header" color="onHero" role="heading">
              {t('community.contribute.title')}
            </Text>
            <Text color="onHero">{t('community.contribute.message')}</Text>
          </Column>
          <Icon name="creation" size={40} color="coin" />
        </Row>
      </Hero>
      <ListGroup>
        {prompts.map(({ section, icon, tone, route }) => (
          <ListRow
            key={section}
            icon={icon}
            tone={tone}
            title={t(`community.prompts.${section}.title`)}
            subtitle={t(`community.prompts.${section}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </>
  );
}
