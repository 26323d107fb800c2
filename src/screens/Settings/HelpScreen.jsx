import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerConfig } from '../../api/auth';
import {
  Button,
  Card,
  Column,
  Header,
  Icon,
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  Touchable,
} from '../../components';
import { IntroductionHero } from '../../components/content/IntroductionHero';
import { openLink } from '../../components/content/LinkedText';

function HelpEntry({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Text variant="label" color={isExpanded ? 'primary' : 'text'}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded ? (
        <Text selectable style={styles.answer}>
          {answer}
        </Text>
      ) : null}
    </>
  );
}

function SupportCard() {
  const { t } = useTranslation();
  const supportEmail = useServerConfig().data?.supportEmail;
  if (!supportEmail) {
    return null;
  }
  return (
    <Section title={t('help.support.title')}>
      <Card>
        <Column gap={4}>
          <Text variant="bodyStrong" selectable>
            {supportEmail}
          </Text>
          <Text color="textSecondary">{t('help.support.message')}</Text>
        </Column>
        <Button
          variant="tonal"
          icon="email-outline"
          label={t('help.support.action')}
          onPress={() => openLink(`mailto:${supportEmail}`)}
        />
      </Card>
    </Section>
  );
}

export function HelpScreen() {
  const { t } = useTranslation();
  const topics = t('help.topics', { returnObjects: true });
  return (
    <Screen
      header={<Header title={t('help.title')} />}
      offlineMessage={t('settings.worksOffline')}
    >
      <ScrollContent>
        <IntroductionHero
          icon="shield-key-outline"
          message={t('help.introduction')}
        />
        {topics.map(({ heading, entries }) => (
          <Section key={heading} title={heading}>
            <ListGroup>
              {entries.map(entry => (
                <HelpEntry key={entry.question} {...entry} />
              ))}
            </ListGroup>
          </Section>
        ))}
        <SupportCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    minHeight: 52,
    padding: 14,
  },
  answer: { marginTop: -4, paddingBottom: 14, paddingHorizontal: 14 },
});
