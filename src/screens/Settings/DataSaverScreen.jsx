import { useTranslation } from 'react-i18next';
import {
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
} from '../../components';
import { IntroductionHero } from '../../components/content/IntroductionHero';
import { usePreferences } from '../../providers/PreferencesProvider';

const EFFECT_ICONS = {
  feed: 'gesture-tap',
  images: 'image-size-select-large',
  calls: 'phone-outline',
  podcasts: 'podcast',
};

export function DataSaverScreen() {
  const { t } = useTranslation();
  const { isDataSaverOn, updatePreferences } = usePreferences();
  return (
    <Screen
      header={<Header title={t('dataSaver.title')} />}
      offlineMessage={t('settings.worksOffline')}
    >
      <ScrollContent>
        <IntroductionHero icon="leaf" message={t('dataSaver.introduction')} />
        <ListGroup>
          <SwitchRow
            title={t('dataSaver.enable')}
            subtitle={t('dataSaver.enableHint')}
            value={isDataSaverOn}
            onChange={value => updatePreferences({ isDataSaverOn: value })}
          />
        </ListGroup>
        <Section title={t('dataSaver.effectsTitle')}>
          <ListGroup>
            {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
              <ListRow
                key={effect}
                icon={icon}
                tone={isDataSaverOn ? 'success' : 'neutral'}
                title={t(`dataSaver.effects.${effect}.title`)}
                subtitle={t(`dataSaver.effects.${effect}.hint`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
