import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ArrivalsScreen } from '@/screens/ArrivalsScreen';
import { ChooseTrainScreen } from '@/screens/ChooseTrainScreen';
import { EditFavoriteScreen } from '@/screens/EditFavoriteScreen';
import { EditFavoritesScreen } from '@/screens/EditFavoritesScreen';
import { PlanTripScreen } from '@/screens/PlanTripScreen';
import { RouteChoiceScreen } from '@/screens/RouteChoiceScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StationDetailScreen } from '@/screens/StationDetailScreen';
import { StationPickerScreen } from '@/screens/StationPickerScreen';
import { TripHeatMapScreen } from '@/screens/TripHeatMapScreen';
import { TripTrackerScreen } from '@/screens/TripTrackerScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own header, whose title can wrap. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PlanTrip" component={PlanTripScreen} />
      <Stack.Screen
        name="StationPicker"
        component={StationPickerScreen}
        options={{ presentation: 'fullScreenModal' }}
      />
      <Stack.Screen name="RouteChoice" component={RouteChoiceScreen} />
      <Stack.Screen name="Arrivals" component={ArrivalsScreen} />
      <Stack.Screen name="ChooseTrain" component={ChooseTrainScreen} />
      <Stack.Screen name="TripTracker" component={TripTrackerScreen} />
      <Stack.Screen name="TripHeatMap" component={TripHeatMapScreen} />
      <Stack.Screen name="StationDetail" component={StationDetailScreen} />
      <Stack.Screen name="EditFavorites" component={EditFavoritesScreen} />
      <Stack.Screen name="EditFavorite" component={EditFavoriteScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
