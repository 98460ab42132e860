export const TEXT_SCALES = [1, 1.15, 1.3, 1.5] as const;

export interface Settings {
  textScale: (typeof TEXT_SCALES)[number];
  disclaimerAcceptedAt: string | null;
  aiConsentAt: string | null;
  activePersonId: string | null;
}

/** The only record read before the first screen. It has no zod schema because loading zod delays start-up. */
export function parseSettings(value: unknown): Settings | undefined {
  const settings = (value ?? {}) as Settings;
  const nullableStrings = [
    settings.disclaimerAcceptedAt,
    settings.aiConsentAt,
    settings.activePersonId,
  ];
  const isValid =
    TEXT_SCALES.includes(settings.textScale) &&
    nullableStrings.every((field) => field === null || typeof field === 'string');
  return isValid ? settings : undefined;
}
