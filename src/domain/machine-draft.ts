import { type DraftErrors, normalizeText, validateLength, validateName } from './draft';
import { type MachineInput, type MachineType, getNextColor } from './machine';

const MAX_LOCATION_LENGTH = 60;

export interface MachineDraft {
  name: string;
  location: string;
  color: string;
  machineType: MachineType;
}

export function validateMachineDraft(draft: MachineDraft): DraftErrors<MachineDraft> {
  return {
    name: validateName(draft.name),
    location: validateLength(draft.location, MAX_LOCATION_LENGTH),
  };
}

export function toMachineInput(draft: MachineDraft): MachineInput {
  return {
    ...draft,
    name: normalizeText(draft.name),
    location: normalizeText(draft.location) || null,
  };
}

export function toMachineDraft({ name, location, color, machineType }: MachineInput): MachineDraft {
  return { name, location: location ?? '', color, machineType };
}

/** Returns the draft that "Save and add another" shows after saving `machine`. */
export function getNextMachineDraft(machine: MachineInput): MachineDraft {
  return {
    ...toMachineDraft(machine),
    name: getNextName(machine.name),
    color: getNextColor(machine.color),
  };
}

/** "Washer 3" gives "Washer 4" and "W09" gives "W10". A name with no trailing number gives "". */
function getNextName(name: string): string {
  const digits = /\d+$/.exec(name)?.[0];
  if (digits === undefined) {
    return '';
  }
  return name.slice(0, -digits.length) + String(BigInt(digits) + 1n).padStart(digits.length, '0');
}
