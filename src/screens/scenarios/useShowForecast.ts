import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../state/hooks';
import { viewChanged } from '../../state/slices/viewSlice';

/** Returns a function that changes the view and goes back to the Forecast tab. */
export function useShowForecast() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (view: Parameters<typeof viewChanged>[0]) => {
    dispatch(viewChanged({ isComparing: false, ...view }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Forecast' }));
  };
}
