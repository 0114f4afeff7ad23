import type {LocalDate} from '@lidwell/core';
import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AuthParamList = {Welcome: undefined; Code: {email: string}};

export type OnboardingParamList = {
  Name: undefined;
  Notifications: undefined;
  Bluetooth: undefined;
  PillboxOffer: undefined;
  Pairing: undefined;
  InviteCode: undefined;
};

export type TabParamList = {
  Today: undefined;
  Medications: undefined;
  History: undefined;
  Following: undefined;
  Settings: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DoseDetail: {ownerId: string; slotId: string};
  MarkDose: {slotId: string; kind: 'taken' | 'skipped'};
  Day: {ownerId: string; date: LocalDate};
  MedicationEditor: {medicationId: string} | undefined;
  Patient: {ownerId: string};
  PairDevice: undefined;
  RenamePillbox: undefined;
  EditName: undefined;
  Timezone: undefined;
  DoseTiming: undefined;
  Caregivers: undefined;
  FollowPatient: undefined;
  RejectedChanges: undefined;
};

export type AuthScreenProps<Route extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Route>;
export type OnboardingScreenProps = NativeStackScreenProps<OnboardingParamList>;
export type MainScreenProps<Route extends keyof MainParamList> =
  NativeStackScreenProps<MainParamList, Route>;

export const useMainNavigation = () =>
  useNavigation<NativeStackNavigationProp<MainParamList>>();
