import brainPapers from '../../../content/papers/brain.json';
import breathingPapers from '../../../content/papers/breathing.json';
import cancerCarePapers from '../../../content/papers/cancer-care.json';
import circulationAndEnergyPapers from '../../../content/papers/circulation-and-energy.json';
import digestionPapers from '../../../content/papers/digestion.json';
import headachePapers from '../../../content/papers/headache.json';
import moodPapers from '../../../content/papers/mood.json';
import nauseaPapers from '../../../content/papers/nausea.json';
import painPapers from '../../../content/papers/pain.json';
import safetyPapers from '../../../content/papers/safety.json';
import skinAndMouthPapers from '../../../content/papers/skin-and-mouth.json';
import sleepPapers from '../../../content/papers/sleep.json';
import tcmAndOverviewsPapers from '../../../content/papers/tcm-and-overviews.json';
import womensHealthPapers from '../../../content/papers/womens-health.json';
import type { Paper } from './schemas';

/** The bibliography: the only papers that an answer may cite. */
export const PAPERS = [
  brainPapers,
  breathingPapers,
  cancerCarePapers,
  circulationAndEnergyPapers,
  digestionPapers,
  headachePapers,
  moodPapers,
  nauseaPapers,
  painPapers,
  safetyPapers,
  skinAndMouthPapers,
  sleepPapers,
  tcmAndOverviewsPapers,
  womensHealthPapers,
].flat() as Paper[];
