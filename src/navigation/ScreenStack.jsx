import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createNativeStackNavigator();

/**
 * `screens` maps each route name to a function that returns its component; the first is the initial route.
 * With Metro's inline requires, a screen's module is evaluated when its function is first called.
 */
export function ScreenStack({ screens }) {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
