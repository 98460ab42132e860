import type { TextRange } from '../text/textRanges';

export interface AcupointMention extends TextRange {
  acupointId: string;
}
