import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Card, Carousel, Column, Text } from '../../components';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { MentorPrice } from '../Mentors/MentorCard';

const TILE_WIDTH = 144;

function MentorTile({ mentor }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { member } = mentor;
  return (
    <Card
      gap={8}
      padding={12}
      onPress={() =>
        navigation.navigate(MENTOR_ROUTES.detail, { mentorId: mentor.id })
      }
      style={[styles.tile, { width: TILE_WIDTH * fontScale }]}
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
    <Carousel>
      {mentors.map(mentor => (
        <MentorTile key={mentor.id} mentor={mentor} />
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  labels: { alignSelf: 'stretch' },
  price: { flexGrow: 1 },
});
