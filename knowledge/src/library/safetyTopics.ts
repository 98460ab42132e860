import { contentLoaders } from '../../content';
import type { SafetyTopic } from '../schemas/safety';
import { createCollection } from './collection';

export const safetyTopics = createCollection(
  'safety topic',
  () => contentLoaders.safetyTopics() as SafetyTopic[],
);
