// Closed value sets. They are kept apart from the schemas so that importing one does not load zod.

export const NATURES = ['cold', 'cool', 'neutral', 'warm', 'hot'] as const;
export type Nature = (typeof NATURES)[number];

export const TASTES = [
  'pungent',
  'sweet',
  'bitter',
  'sour',
  'salty',
  'astringent',
  'bland',
] as const;

export const MERIDIANS = [
  'lung',
  'large-intestine',
  'stomach',
  'spleen',
  'heart',
  'small-intestine',
  'bladder',
  'kidney',
  'pericardium',
  'triple-energizer',
  'gallbladder',
  'liver',
] as const;
export type Meridian = (typeof MERIDIANS)[number];

export const CHANNELS = [...MERIDIANS, 'governor-vessel', 'conception-vessel', 'extra'] as const;

export const DONG_ZONES = [
  'dong-fingers',
  'dong-hand',
  'dong-forearm',
  'dong-upper-arm',
  'dong-foot',
  'dong-lower-leg',
  'dong-thigh',
  'dong-head',
] as const;
export type ChannelId = (typeof CHANNELS)[number] | (typeof DONG_ZONES)[number];

export const CAUTIONS = [
  'pregnancy',
  'breastfeeding',
  'epilepsy',
  'asthma',
  'anticoagulants',
  'pets',
] as const;
export type Caution = (typeof CAUTIONS)[number];

export const PLANT_PARTS = [
  'flower',
  'leaf',
  'herb',
  'grass',
  'needle',
  'peel',
  'fruit',
  'seed',
  'root',
  'wood',
  'bark',
  'resin',
] as const;
export type PlantPart = (typeof PLANT_PARTS)[number];

export const METHODS = [
  'massage',
  'inhalation',
  'bath',
  'foot-bath',
  'warm-compress',
  'cool-compress',
] as const;
export type Method = (typeof METHODS)[number];

export const APPLICATION_AREAS = [
  'scalp',
  'face',
  'neck',
  'shoulders',
  'chest',
  'abdomen',
  'upper-back',
  'lower-back',
  'arms',
  'hands',
  'legs',
  'feet',
] as const;
export type ApplicationArea = (typeof APPLICATION_AREAS)[number];

export const ARTICLE_TOPICS = ['tuina', 'acupressure', 'guasha', 'lifestyle', 'diet'] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

export const CONTENT_TYPES = ['oil', 'condition', 'acupoint', 'article', 'term'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export interface ContentReference {
  type: ContentType;
  id: string;
}

export const ENTITLEMENTS = ['none', 'trial', 'active', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
