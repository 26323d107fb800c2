import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';

/** A row that scrolls horizontally and extends over the page margins. */
export function Carousel({ gap = CARD_GAP, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN },
});
