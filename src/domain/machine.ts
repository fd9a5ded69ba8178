export const MACHINE_TYPES = ['washer', 'dryer'] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export const MACHINE_COLORS = [
  { label: 'Blue', hex: '#2F7DF6' },
  { label: 'Teal', hex: '#0E9F9A' },
  { label: 'Green', hex: '#2E9E4F' },
  { label: 'Gold', hex: '#B58500' },
  { label: 'Orange', hex: '#E8730C' },
  { label: 'Red', hex: '#E5484D' },
  { label: 'Pink', hex: '#DB4DA0' },
  { label: 'Violet', hex: '#8B5CF6' },
] as const;

export interface Machine {
  id: string;
  name: string;
  location: string | null;
  color: string;
  machineType: MachineType;
  sortOrder: number;
  createdAt: string;
  archived: boolean;
}

export type MachineInput = Pick<Machine, 'name' | 'location' | 'color' | 'machineType'>;

/** Returns the swatch after `color`. The first swatch follows both the last one and `undefined`. */
export function getNextColor(color: string | undefined): string {
  const index = MACHINE_COLORS.findIndex((swatch) => swatch.hex === color);
  return (MACHINE_COLORS[index + 1] ?? MACHINE_COLORS[0]).hex;
}
