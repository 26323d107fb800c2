import { View } from 'react-native';

export function FakeCheckoutView(props) {
  return <View testID="checkout-view" {...props} />;
}
