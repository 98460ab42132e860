import { bodyRegions } from '@fragrant-path/knowledge/atlas/bodyRegions';
import { plates } from '@fragrant-path/knowledge/atlas/plates';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { findTermMentions } from '@fragrant-path/knowledge/mentions/findTermMentions';
import { findRedFlags } from '@fragrant-path/knowledge/redFlags/findRedFlags';
import { search } from '@fragrant-path/knowledge/search/search';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { chineseFontAssets } from '../theme/typography';
import { SCREEN_LOADERS } from './screenLoaders';

const TASK_INTERVAL_MS = 4;
const SAMPLE_TEXT = 'lavender for a headache';

/** With inline requires, a library evaluates the module behind each export only when it is read. */
const evaluateExports = Object.values;

const WARM_UP_TASKS: (() => unknown)[] = [
  () => oils.getAll(),
  () => acupoints.getAll(),
  ...Object.values(SCREEN_LOADERS),
  () => findTermMentions(SAMPLE_TEXT),
  () => findRedFlags(SAMPLE_TEXT),

  () => search(SAMPLE_TEXT),
  () => evaluateExports(require('react-native-reanimated')),
  () => evaluateExports(require('react-native-gesture-handler')),
  () => evaluateExports(require('@gorhom/bottom-sheet')),
  () => evaluateExports(require('react-native-markdown-display')),
  () => findMentions(SAMPLE_TEXT),
  () => evaluateExports(require('react-native-gesture-handler/ReanimatedSwipeable')),
  ...bodyRegions.getAll().map(
    ({ plateIds }) =>
      () =>
        plateIds.map(plates.getById),
  ),
];

/** Pays first-use costs in the background, one task at a time, so that no tap has to. */
export function useWarmUp(): void {
  const [taskIndex, setTaskIndex] = useState(0);
  useFonts(chineseFontAssets);
  useEffect(() => {
    if (taskIndex === WARM_UP_TASKS.length) return;
    const timer = setTimeout(() => {
      WARM_UP_TASKS[taskIndex]();
      setTaskIndex(taskIndex + 1);
    }, TASK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [taskIndex]);
}
