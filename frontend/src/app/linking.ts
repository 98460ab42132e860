import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenName, StackParams, TabParams } from '../types/routes';

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: '',
  Search: 'search',
  Favourites: 'favourites',
  History: 'history',
  Settings: 'settings',
};

export const STACK_PATHS: Record<ScreenName, string> = {
  Oils: 'oils',
  Oil: 'oils/:id',
  BodySystems: 'conditions',
  BodySystem: 'systems/:id',
  Condition: 'conditions/:id',
  Acupoints: 'acupoints',
  Body: 'body',
  BodyRegion: 'body/:id',
  Acupoint: 'acupoints/:id',
  AcupointZoom: 'acupoints/:id/picture',
  Wellness: 'wellness',
  Article: 'wellness/:id',
  Glossary: 'glossary',
  Safety: 'safety',
  OilCautions: 'safety/oils',
  Household: 'household',
  Person: 'person/:id?',
  Shelf: 'my-oils',
  Assessment: 'assessment',
  AssessmentResult: 'assessment/:id',
  Constitution: 'body-types/:id',
  PainGuide: 'pain-guide',
  PainResult: 'pain-guide/:id',
  Chat: 'chat/:id?',
  PatternFinder: 'find-my-pattern/:id?',
  Paywall: 'subscription',
  About: 'about',
  Legal: 'legal/:id',
  NotFound: '*',
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fragrantpath://'],
  config: {
    // A screen opened by URL gets the tabs beneath it, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS },
  },
};
