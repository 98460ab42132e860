import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import type { Answer } from '../composeReply';
import { describeCircumstances } from '../reading/person';
import type { Question } from '../reading/question';

/** The reply to a question that no rule answers. */
export function answerUnknown({ has, person, text }: Question): Answer {
  if (has('needs-examination') && (has('body-part') || readSymptoms(text).length > 0)) {
    return {
      paragraphs: [
        'That needs a doctor to look at it, so I have no oil or point to suggest. Go today if it is sudden, severe or getting worse.',
      ],
    };
  }
  if (
    !has('oil-word') &&
    (has('body-part') || readSymptoms(text).filter(({ isPresent }) => isPresent).length > 1)
  ) {
    return {
      paragraphs: [
        'I can’t tell from that what the main complaint is. Tell me where the trouble is and how it feels, or let Find My Pattern ask you. If it is new, severe or getting worse, see a doctor.',
      ],
    };
  }
  if (!has('unlisted-oil') && (has('anaphor') || has('substitute') || has('more'))) {
    return {
      paragraphs: [
        'I’m not sure which one you mean. Tell me the oil, point or complaint by name, and who it is for.',
      ],
    };
  }
  if (
    !has('oil-word') &&
    !has('generic') &&
    !has('health') &&
    !has('theory') &&
    !has('acupoints')
  ) {
    return {
      paragraphs: [
        'I can’t help with that one. I only know about essential oils, acupressure points and Traditional Chinese Medicine. Try naming an oil, a point or a complaint, as in “What helps a stiff neck?”',
      ],
    };
  }
  return {
    paragraphs: [
      'I don’t know. This guide to essential oils, acupressure and Chinese medicine has no record of that, and I found no source on it among the papers I can cite, so I won’t guess.',
      has('unlisted-oil')
        ? 'Without its limits I can’t say that an oil is safe. If it has another name, or a Latin name on the label, try me with that, or ask a pharmacist.'
        : 'For a health problem, a doctor or pharmacist is the person to ask. If there is a particular symptom, such as poor sleep or aching joints, describe it and I’ll look again.',
      describeCircumstances(person) &&
        has('unlisted-oil') &&
        'Until you know, leave it out. Ready-made blends often contain oils that do not suit children, pregnancy or pets.',
    ],
    isLiterature: true,
  };
}
