export interface AcupointMention {
  acupointId: string;
  /** UTF-16 offsets into the original text; `end` is exclusive. */
  start: number;
  end: number;
}
