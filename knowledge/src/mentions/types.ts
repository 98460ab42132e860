import type { ContentReference } from '../taxonomy';
import type { TextRange } from '../text/textRanges';

export type Mention = ContentReference & TextRange;
