import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Search: undefined;
  Favourites: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Oils: undefined;
  Oil: { id: string };
  BodySystems: undefined;
  BodySystem: { id: string };
  Condition: { id: string; patternId?: string };
  Acupoints: undefined;
  Body: undefined;
  BodyRegion: { id: string };
  Acupoint: { id: string };
  AcupointZoom: { id: string };
  Wellness: undefined;
  Article: { id: string };
  Glossary: undefined;
  Safety: undefined;
  OilCautions: undefined;
  Household: undefined;
  Person: { id?: string } | undefined;
  Shelf: undefined;
  Assessment: undefined;
  AssessmentResult: { id: string };
  Constitution: { id: string };
  PainGuide: undefined;
  PainResult: { id: string };
  Chat: { id?: string } | undefined;
  PatternFinder: { id?: string } | undefined;
  Paywall: undefined;
  About: undefined;
  Legal: { id: string };
  NotFound: undefined;
};

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
