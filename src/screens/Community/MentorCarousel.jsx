import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';
import { Avatar, Card, Column, Text } from '../../components';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { MentorPrice } from '../Mentors/MentorCard';

function MentorTile({ mentor }) {
  const navigation = useNavigation();
  const { member } = mentor;
  return (
    <Card
      gap={8}
      padding={12}
      onPress={() =>
        navigation.navigate(MENTOR_ROUTES.detail, { mentorId: mentor.id })
      }
      style={styles.tile}
    >
      <Avatar name={member.name} url={member.avatarUrl} size={60} />
      <Column style={styles.labels}>
        <Text variant="bodyStrong" isCentered numberOfLines={1}>
          {member.name}
        </Text>
        <Text variant="secondary" isCentered numberOfLines={1}>
          {mentor.topics[0]}
        </Text>
      </Column>
      <Column justify="center" style={styles.price}>
        <MentorPrice mentor={mentor} />
      </Column>
    </Card>
  );
}

export function MentorCarousel({ mentors }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {mentors.map(mentor => (
        <MentorTile key={mentor.id} mentor={mentor} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -PAGE_MARGIN },
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
  tile: { width: 144, alignItems: 'center' },
  labels: { alignSelf: 'stretch' },
  price: { flexGrow: 1 },
});
