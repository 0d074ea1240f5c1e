import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns the function that closes every stacked screen and shows the camera. */
export function useReturnToScan(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Scan' }));
}
