import type { ComponentType } from 'react';
import type { IconName } from '../components/base/iconPaths';
import type { ScreenName, TabParams } from '../types/routes';

export interface ScreenRoute {
  path: string;
  /** Requires the screen on first use, which keeps its libraries and content off the path to Home. */
  getComponent: () => ComponentType;
}

export const TAB_ROUTES: Record<keyof TabParams, ScreenRoute & { icon: IconName }> = {
  Home: {
    path: '',
    icon: 'home',
    getComponent: () => require('../screens/home/HomeScreen').HomeScreen,
  },
  Search: {
    path: 'search',
    icon: 'search',
    getComponent: () => require('../screens/search/SearchScreen').SearchScreen,
  },
  Favourites: {
    path: 'favourites',
    icon: 'heart',
    getComponent: () => require('../screens/favourites/FavouritesScreen').FavouritesScreen,
  },
  History: {
    path: 'history',
    icon: 'clock',
    getComponent: () => require('../screens/history/HistoryScreen').HistoryScreen,
  },
  Settings: {
    path: 'settings',
    icon: 'settings',
    getComponent: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  },
};

export const STACK_ROUTES: Record<ScreenName, ScreenRoute> = {
  Oils: { path: 'oils', getComponent: () => require('../screens/oils/OilsScreen').OilsScreen },
  Oil: { path: 'oils/:id', getComponent: () => require('../screens/oils/OilScreen').OilScreen },
  BodySystems: {
    path: 'conditions',
    getComponent: () => require('../screens/conditions/BodySystemsScreen').BodySystemsScreen,
  },
  BodySystem: {
    path: 'systems/:id',
    getComponent: () => require('../screens/conditions/BodySystemScreen').BodySystemScreen,
  },
  Condition: {
    path: 'conditions/:id',
    getComponent: () => require('../screens/conditions/ConditionScreen').ConditionScreen,
  },
  Acupoints: {
    path: 'acupoints',
    getComponent: () => require('../screens/acupoints/AcupointsScreen').AcupointsScreen,
  },
  Body: { path: 'body', getComponent: () => require('../screens/acupoints/BodyScreen').BodyScreen },
  BodyRegion: {
    path: 'body/:id',
    getComponent: () => require('../screens/acupoints/BodyRegionScreen').BodyRegionScreen,
  },
  Acupoint: {
    path: 'acupoints/:id',
    getComponent: () => require('../screens/acupoints/AcupointScreen').AcupointScreen,
  },
  AcupointZoom: {
    path: 'acupoints/:id/picture',
    getComponent: () => require('../screens/acupoints/AcupointZoomScreen').AcupointZoomScreen,
  },
  Wellness: {
    path: 'wellness',
    getComponent: () => require('../screens/wellness/WellnessScreen').WellnessScreen,
  },
  Article: {
    path: 'wellness/:id',
    getComponent: () => require('../screens/wellness/ArticleScreen').ArticleScreen,
  },
  Glossary: {
    path: 'glossary',
    getComponent: () => require('../screens/wellness/GlossaryScreen').GlossaryScreen,
  },
  Safety: {
    path: 'safety',
    getComponent: () => require('../screens/safety/SafetyScreen').SafetyScreen,
  },
  OilCautions: {
    path: 'safety/oils',
    getComponent: () => require('../screens/safety/OilCautionsScreen').OilCautionsScreen,
  },
  Household: {
    path: 'household',
    getComponent: () => require('../screens/household/HouseholdScreen').HouseholdScreen,
  },
  Person: {
    path: 'person/:id?',
    getComponent: () => require('../screens/household/PersonScreen').PersonScreen,
  },
  Shelf: {
    path: 'my-oils',
    getComponent: () => require('../screens/favourites/ShelfScreen').ShelfScreen,
  },
  Assessment: {
    path: 'assessment',
    getComponent: () => require('../screens/assessment/AssessmentScreen').AssessmentScreen,
  },
  AssessmentResult: {
    path: 'assessment/:id',
    getComponent: () =>
      require('../screens/assessment/AssessmentResultScreen').AssessmentResultScreen,
  },
  Constitution: {
    path: 'body-types/:id',
    getComponent: () => require('../screens/assessment/ConstitutionScreen').ConstitutionScreen,
  },
  PainGuide: {
    path: 'pain-guide',
    getComponent: () => require('../screens/pain/PainGuideScreen').PainGuideScreen,
  },
  PainResult: {
    path: 'pain-guide/:id',
    getComponent: () => require('../screens/pain/PainResultScreen').PainResultScreen,
  },
  Chat: {
    path: 'chat/:id?',
    getComponent: () => require('../screens/chat/ConversationScreen').ConversationScreen,
  },
  PatternFinder: {
    path: 'find-my-pattern/:id?',
    getComponent: () => require('../screens/chat/ConversationScreen').ConversationScreen,
  },
  Paywall: {
    path: 'subscription',
    getComponent: () => require('../screens/paywall/PaywallScreen').PaywallScreen,
  },
  About: {
    path: 'about',
    getComponent: () => require('../screens/settings/AboutScreen').AboutScreen,
  },
  Legal: {
    path: 'legal/:id',
    getComponent: () => require('../screens/settings/LegalScreen').LegalScreen,
  },
  NotFound: {
    path: '*',
    getComponent: () => require('../components/state/NotFoundScreen').NotFoundScreen,
  },
};
