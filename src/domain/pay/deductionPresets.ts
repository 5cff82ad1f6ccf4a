import { DEDUCTION_PRESETS, type DeductionPreset } from '@/registry/deductions';

import type { Deduction } from '../records/pay';

/** Makes "401k" equal to "401(k)". */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s()-]/g, '');
}

export function findPreset(name: string): DeductionPreset | undefined {
  return DEDUCTION_PRESETS.find((preset) => normalizeName(preset.name) === normalizeName(name));
}

/** Returns the fields that move an after-tax `deduction` before tax, if its preset is before tax. */
export function findPresetUpdate({ name, taxTreatment, yearlyCap }: Deduction) {
  const preset = findPreset(name);
  if (!preset || preset.taxTreatment === 'afterTax' || taxTreatment !== 'afterTax') return null;
  return {
    taxTreatment: preset.taxTreatment,
    hasRetirementLimit: !!preset.hasRetirementLimit && yearlyCap === null,
  };
}
