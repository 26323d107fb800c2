import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { useTheme } from '../providers/ThemeProvider';

function TabButton({ options, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={options.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected ? (
        <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
      ) : null}
      <Icon
        name={isSelected ? options.selectedIcon : options.icon}
        size={26}
        color={color}
      />
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();

  function handleTabPress(route) {
    // useScrollToTop listens for this event, so that a second tap scrolls the tab to its top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => handleTabPress(route)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 30,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
