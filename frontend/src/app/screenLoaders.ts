import type { ComponentType } from 'react';
import type { ScreenName, TabParams } from '../types/routes';

export type DeferredScreenName = ScreenName | Exclude<keyof TabParams, 'Home'>;

/** Each loader evaluates its screen's modules on first use. */
export const SCREEN_LOADERS: Record<DeferredScreenName, () => ComponentType<object>> = {
  Search: () => require('../screens/search/SearchScreen').SearchScreen,
  Favourites: () => require('../screens/favourites/FavouritesScreen').FavouritesScreen,
  History: () => require('../screens/history/HistoryScreen').HistoryScreen,
  Settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  Oils: () => require('../screens/oils/OilsScreen').OilsScreen,
  Oil: () => require('../screens/oils/OilScreen').OilScreen,
  BodySystems: () => require('../screens/conditions/BodySystemsScreen').BodySystemsScreen,
  BodySystem: () => require('../screens/conditions/BodySystemScreen').BodySystemScreen,
  Condition: () => require('../screens/conditions/ConditionScreen').ConditionScreen,
  Acupoints: () => require('../screens/acupoints/AcupointsScreen').AcupointsScreen,
  Body: () => require('../screens/acupoints/BodyScreen').BodyScreen,
  BodyRegion: () => require('../screens/acupoints/BodyRegionScreen').BodyRegionScreen,
  Acupoint: () => require('../screens/acupoints/AcupointScreen').AcupointScreen,
  AcupointZoom: () => require('../screens/acupoints/AcupointZoomScreen').AcupointZoomScreen,
  Wellness: () => require('../screens/wellness/WellnessScreen').WellnessScreen,
  Article: () => require('../screens/wellness/ArticleScreen').ArticleScreen,
  Glossary: () => require('../screens/wellness/GlossaryScreen').GlossaryScreen,
  Safety: () => require('../screens/safety/SafetyScreen').SafetyScreen,
  OilCautions: () => require('../screens/safety/OilCautionsScreen').OilCautionsScreen,
  Household: () => require('../screens/household/HouseholdScreen').HouseholdScreen,
  Person: () => require('../screens/household/PersonScreen').PersonScreen,
  Shelf: () => require('../screens/favourites/ShelfScreen').ShelfScreen,
  Assessment: () => require('../screens/assessment/AssessmentScreen').AssessmentScreen,
  AssessmentResult: () =>
    require('../screens/assessment/AssessmentResultScreen').AssessmentResultScreen,
  Constitution: () => require('../screens/assessment/ConstitutionScreen').ConstitutionScreen,
  PainGuide: () => require('../screens/pain/PainGuideScreen').PainGuideScreen,
  PainResult: () => require('../screens/pain/PainResultScreen').PainResultScreen,
  Chat: () => require('../screens/chat/ConversationScreen').ConversationScreen,
  PatternFinder: () => require('../screens/chat/ConversationScreen').ConversationScreen,
  Paywall: () => require('../screens/paywall/PaywallScreen').PaywallScreen,
  About: () => require('../screens/settings/AboutScreen').AboutScreen,
  Legal: () => require('../screens/settings/LegalScreen').LegalScreen,
  NotFound: () => require('../components/state/NotFoundScreen').NotFoundScreen,
};
