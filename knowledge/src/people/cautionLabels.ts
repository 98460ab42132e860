import type { Caution } from '../taxonomy';

interface CautionLabel {
  name: string;
  /** Completes "Not for …". */
  group: string;
}

export const CAUTION_LABELS: Record<Caution, CautionLabel> = {
  pregnancy: { name: 'Pregnancy', group: 'anyone who is pregnant' },
  breastfeeding: { name: 'Breastfeeding', group: 'anyone breastfeeding' },
  epilepsy: { name: 'Epilepsy', group: 'people with epilepsy' },
  asthma: { name: 'Asthma', group: 'people with asthma' },
  anticoagulants: { name: 'Blood thinners', group: 'people on blood thinners' },
  pets: { name: 'Pets at home', group: 'homes with pets' },
};
