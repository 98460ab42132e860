import type { ContentReference } from '../taxonomy';

export type Mention = ContentReference & {
  /** UTF-16 offsets into the original text; `end` is exclusive. */
  start: number;
  end: number;
};
