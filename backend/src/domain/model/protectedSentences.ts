const PROTECTED_TOPIC_PATTERNS = {
  // A digit after a letter belongs to a point code, such as LI4.
  digits: /(?<![\p{L}\p{N}])\p{N}|%/u,
  amounts:
    /\b(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|half|quarter|double|twice|few|several|daily|drops?|ml|\w*spoons?|per ?cent|amounts?|dos(e|es|age)|as (much|many|often|long)|(use|add|put)\w* (\w+ )?more|more often)\b/i,
  negation: /\b(no|not|never|none|nor|neither|nothing|without|cannot|unless|only)\b|n['’]t\b/i,
  ingestion:
    /\b(swallow|ingest|drink|drunk|sip|eat|oral|internal|mouth|tongue|capsule|food|meal|water|honey|tak(e|ing)|gargl|decoct|tea(?![ -]tree))/i,
  application:
    /\b((un)?dilut|neat|pure|straight|direct|skin|appl[yi]|rub|dab|carrier|bath|eyes?\b|ears?\b|on (its|their) own|by (itself|themselves)|as it (is|comes)|(put|plac|use|add)\w* .*\b(on|onto|in|into|to|under) your)/i,
  medicalCare:
    /(?<!Chinese )\bmedic|\b(prescri|drug|tablet|pill|doctor|GP\b|pharmac|midwi|hospital|stop|instead|replac|in place of|cur(e|ing)|treat|heal(s|ed|ing)?\b)/i,
  urgentCare:
    /\b(emergenc|urgent|ambulance|paramedic|A&E|at once|immediate|right away|(get|seek|call for) (\w+ )?(help|care|advice))/i,
  safety:
    /\b((un)?safe|(un)?suit|avoid|caution|risk|harm(?!on)|danger|hazard|(photo)?toxic|poison|irrita(nt|te|ti)|allerg|pregnan|breastfe|bab(y|ies)|infant|toddler|child|epilep|seizure|asthma|anticoag|pets?\b|cats?\b|dogs?\b|sun|you (can|may|could) (\w+ )?(use|give|have)|good for (you|them)\b)/i,
  research: /\b(stud(y|ies)|trial|research|evidence|paper|review|journal|scien|prove|clinic)/i,
};

/** Returns the sentences that a model may neither write, alter nor omit. */
export function findProtectedSentences(text: string): string[] {
  const patterns = Object.values(PROTECTED_TOPIC_PATTERNS);
  return text
    .split(/(?<=[.!?])\s+|\n+/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => patterns.some((pattern) => pattern.test(sentence)));
}
