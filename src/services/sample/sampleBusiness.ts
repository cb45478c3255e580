// The sample business. Its text is in the catalogs, `day` counts from today, and prices are in
// US dollars. It has no mix rates, because the app never suggests one.
import type { LocalTime } from '../../domain/dates';
import type { ApplicationMethod, JobStatus } from '../../domain/enums';
import type { BuiltInKey } from '../../domain/lookups';
import type { Unit } from '../../domain/quantity';

export const SAMPLE_CLIENT_KEYS = [
  'bakery',
  'ana',
  'apartments',
  'storage',
  'restaurant',
  'tom',
  'daycare',
  'priya',
] as const;
export type SampleClientKey = (typeof SAMPLE_CLIENT_KEYS)[number];

export const SAMPLE_CHEMICAL_KEYS = [
  'deltamethrin',
  'bifenthrin',
  'gelBait',
  'boricAcid',
  'fipronil',
  'baitBlocks',
] as const;
export type SampleChemicalKey = (typeof SAMPLE_CHEMICAL_KEYS)[number];

interface SampleChemical {
  unit: Unit;
  stock: number;
  threshold: number;
  packPrice: number;
  packSize: number;
  concentration: string;
  method: Extract<ApplicationMethod, 'spray' | 'bait' | 'dust' | 'trench'>;
}

export interface SampleJob {
  day: number;
  time: LocalTime;
  client: SampleClientKey;
  pest: BuiltInKey;
  service: BuiltInKey;
  price: number;
  status: JobStatus;
  usages?: Partial<Record<SampleChemicalKey, number>>;
  /** Defaults to the price if the job is completed. */
  paid?: number;
  repeatMonths?: number;
  isSigned?: boolean;
}

/** Brings a dollar price to what such a job costs locally. These are not exchange rates. */
export const PRICE_FACTORS: Record<string, number> = {
  CNY: 3,
  IDR: 5000,
  INR: 20,
  JPY: 100,
  KRW: 1000,
  MXN: 10,
  MYR: 2,
  VND: 10_000,
};

export const SAMPLE_SIGNATURE_PATH =
  'M90 250C130 90 170 70 160 170S120 290 200 190S230 260 280 200S310 250 360 195S420 240 510 170';

// prettier-ignore
export const SAMPLE_CHEMICALS: Record<SampleChemicalKey, SampleChemical> = {
  deltamethrin: { unit: 'L', stock: 3, threshold: 2, packPrice: 24, packSize: 1, concentration: '2.5%', method: 'spray' },
  bifenthrin: { unit: 'ml', stock: 2000, threshold: 500, packPrice: 32, packSize: 1000, concentration: '7.9%', method: 'spray' },
  gelBait: { unit: 'g', stock: 360, threshold: 60, packPrice: 32, packSize: 120, concentration: '0.6%', method: 'bait' },
  boricAcid: { unit: 'kg', stock: 5, threshold: 1, packPrice: 9, packSize: 1, concentration: '99%', method: 'dust' },
  fipronil: { unit: 'L', stock: 7, threshold: 1, packPrice: 41, packSize: 1, concentration: '9.1%', method: 'trench' },
  baitBlocks: { unit: 'unit', stock: 400, threshold: 80, packPrice: 90, packSize: 200, concentration: '0.005%', method: 'bait' },
};

// prettier-ignore
export const SAMPLE_JOBS: readonly SampleJob[] = [
  { day: -270, time: '09:00', client: 'restaurant', pest: 'cockroaches', service: 'initialTreatment', price: 380, status: 'completed', usages: { gelBait: 60, boricAcid: 0.4 } },
  { day: -240, time: '10:00', client: 'storage', pest: 'rodents', service: 'initialTreatment', price: 450, status: 'completed', usages: { baitBlocks: 64 } },
  { day: -210, time: '13:00', client: 'apartments', pest: 'bedBugs', service: 'initialTreatment', price: 620, status: 'completed', usages: { deltamethrin: 0.6 } },
  { day: -180, time: '08:30', client: 'tom', pest: 'termites', service: 'initialTreatment', price: 890, status: 'completed', usages: { fipronil: 1.9 } },
  { day: -150, time: '08:30', client: 'priya', pest: 'termites', service: 'initialTreatment', price: 960, status: 'completed', usages: { fipronil: 2.1 } },
  { day: -120, time: '17:00', client: 'daycare', pest: 'mosquitoes', service: 'perimeterTreatment', price: 540, status: 'completed', usages: { bifenthrin: 350 } },
  { day: -91, time: '10:30', client: 'ana', pest: 'ants', service: 'initialTreatment', price: 295, status: 'completed', usages: { bifenthrin: 60, gelBait: 12 } },
  { day: -61, time: '08:00', client: 'bakery', pest: 'cockroaches', service: 'initialTreatment', price: 420, status: 'completed', usages: { gelBait: 45, boricAcid: 0.3 } },
  { day: -30, time: '08:00', client: 'bakery', pest: 'cockroaches', service: 'routineService', price: 180, status: 'completed', usages: { gelBait: 25 } },
  { day: -30, time: '15:30', client: 'storage', pest: 'rodents', service: 'stationCheck', price: 145, status: 'completed', usages: { baitBlocks: 24 }, paid: 0 },
  { day: -14, time: '13:00', client: 'apartments', pest: 'bedBugs', service: 'initialTreatment', price: 680, status: 'completed', usages: { deltamethrin: 0.9 }, paid: 300 },
  { day: -6, time: '11:00', client: 'restaurant', pest: 'flies', service: 'callOut', price: 95, status: 'cancelled' },
  { day: -4, time: '14:00', client: 'tom', pest: 'termites', service: 'inspection', price: 120, status: 'completed' },
  { day: -2, time: '16:00', client: 'priya', pest: 'wasps', service: 'callOut', price: 160, status: 'pending' },
  { day: 0, time: '08:00', client: 'bakery', pest: 'cockroaches', service: 'routineService', price: 180, status: 'completed', usages: { gelBait: 25, boricAcid: 0.1 }, repeatMonths: 1, isSigned: true },
  { day: 0, time: '10:30', client: 'ana', pest: 'ants', service: 'perimeterTreatment', price: 145, status: 'in_progress', usages: { bifenthrin: 60, gelBait: 12 }, repeatMonths: 3 },
  { day: 0, time: '13:00', client: 'apartments', pest: 'bedBugs', service: 'followUp', price: 320, status: 'pending' },
  { day: 0, time: '15:30', client: 'storage', pest: 'rodents', service: 'stationCheck', price: 145, status: 'pending', repeatMonths: 1 },
  { day: 3, time: '17:00', client: 'daycare', pest: 'generalPests', service: 'inspection', price: 110, status: 'pending' },
];

export const SAMPLE_EXPENSES: readonly { day: number; category: BuiltInKey; amount: number }[] = [
  { day: -255, category: 'licenses', amount: 150 },
  { day: -200, category: 'insurance', amount: 390 },
  { day: -160, category: 'equipment', amount: 265 },
  { day: -110, category: 'fuel', amount: 74 },
  { day: -75, category: 'vehicle', amount: 128 },
  { day: -45, category: 'marketing', amount: 90 },
  { day: -20, category: 'fuel', amount: 68 },
  { day: -7, category: 'office', amount: 45 },
  { day: -3, category: 'equipment', amount: 32 },
  { day: 0, category: 'fuel', amount: 61 },
];
