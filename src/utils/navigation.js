import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { HOME_ROUTE } from './routes/tabs';

export const navigationRef = createNavigationContainerRef();

/** Closes the screens above the tabs and selects `tabRoute`. */
export function openTab(tabRoute) {
  navigationRef.dispatch(StackActions.popTo(HOME_ROUTE, { screen: tabRoute }));
}
