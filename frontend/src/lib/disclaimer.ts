export const DISCLAIMER_STATEMENTS = [
  'All content is educational only.',
  'It is not diagnosis or treatment, and it does not replace your doctor or your medicine.',
  'Acute or serious conditions need prompt medical care.',
];
