import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import {
  Button,
  ListGroup,
  MemberRow,
  Notice,
  RemoteImage,
  Section,
  Text,
  TextCard,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { formatMoney } from '../../utils/money';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { FundingCard } from './FundingCard';
import { FundingNotice } from './FundingNotice';
import { PitchUpdateCard } from './PitchUpdateCard';

function LatestUpdates({ pitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('pitches.updates.title')}>
      {pitch.updates.map(update => (
        <PitchUpdateCard key={update.id} update={update} />
      ))}
      {pitch.hasMoreUpdates ? (
        <Button
          variant="tonal"
          label={t('pitches.updates.seeAll')}
          onPress={() =>
            navigation.navigate(PITCH_ROUTES.updates, { pitchId: pitch.id })
          }
        />
      ) : null}
    </Section>
  );
}

export function PitchDetails({ pitch }) {
  const { t } = useTranslation();
  return (
    <>
      <ModerationNotice moderationStatus={pitch.moderationStatus} />
      {pitch.coverUrl ? (
        <RemoteImage url={pitch.coverUrl} variant="feed" style={styles.cover} />
      ) : null}
      <Text variant="title" role="heading">
        {pitch.title}
      </Text>
      <FundingCard pitch={pitch} />
      {pitch.viewerBackedMinor > 0 ? (
        <Notice
          tone="success"
          icon="heart-outline"
          message={t('pitches.viewerBacked', {
            amount: formatMoney(pitch.viewerBackedMinor, pitch.currency),
          })}
        />
      ) : null}
      <FundingNotice pitch={pitch} />
      <TextCard title={t('pitches.about')} text={pitch.summary} />
      <Section title={t('pitches.founder')}>
        <ListGroup>
          <MemberRow member={pitch.founder} />
        </ListGroup>
      </Section>
      {pitch.updates.length > 0 ? <LatestUpdates pitch={pitch} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.hero },
});
