import type { PersonalField, TextBox } from '@deckroam/domain';

export const COMPANY_FIELD: PersonalField = { key: 'company', label: 'Company', required: true };
export const ROOF_AREA_FIELD: PersonalField = {
  key: 'roof_area',
  label: 'Roof area',
  required: false,
};

/** Sits under the subtitle of a dark cover slide. */
export const PREPARED_FOR_BOX: TextBox = {
  template: 'Prepared for {company}',
  x: 0.067,
  y: 0.87,
  width: 0.6,
  height: 0.08,
  fontSize: 0.03,
  color: '#FFFFFF',
  alignment: 'left',
  isBold: true,
};
