import type { Leg, Trip, TripQuery } from '@pylon/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  HeatMaps: undefined;
  Stations: undefined;
  Alerts: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  PlanTrip: Partial<Pick<TripQuery, 'originId' | 'destinationId'>> | undefined;
  /** Returns the chosen station in the `field` parameter of PlanTrip. */
  StationPicker: { field: 'originId' | 'destinationId' };
  RouteChoice: TripQuery;
  Arrivals: { trip: Trip };
  /** With a `trip`, the choice starts tracking it. Without one, it corrects the active session. */
  ChooseTrain: { trip: Trip } | undefined;
  TripTracker: undefined;
  TripHeatMap: { leg: Leg };
  StationDetail: { stationId: string };
  EditFavorites: undefined;
  EditFavorite: { favorite: Trip };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
