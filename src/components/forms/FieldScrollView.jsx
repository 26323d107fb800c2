import { createContext, useCallback, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CARD_GAP, PAGE_MARGIN } from '../../assets/theme';

/** Holds a function that scrolls to the view of a field, or null outside a FieldScrollView. */
export const ScrollToFieldContext = createContext(null);

/** The scrolling part of a form. `bottomOffset` is the space kept between the focused input and the keyboard. */
export function FieldScrollView({ bottomOffset, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToField = useCallback(fieldView => {
    Keyboard.dismiss();
    fieldView.measureLayout(contentRef.current, (left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - PAGE_MARGIN, 0) }),
    );
  }, []);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>
          {children}
        </ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingTop: 4,
    paddingBottom: 24,
    paddingHorizontal: PAGE_MARGIN,
  },
});
