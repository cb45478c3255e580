import { z } from 'zod';
import { notesSchema, optionalTextSchema } from './fieldSchemas';

export const OBSERVATION_FIELDS = [
  'areaSize',
  'temperature',
  'wind',
  'findings',
  'recommendations',
] as const;

/** The times of a visit and what the technician observed. */
export const siteRecordFormSchema = z
  .object({
    startDate: z.string(),
    startTime: z.string().nullable(),
    finishDate: z.string(),
    finishTime: z.string().nullable(),
    areaSize: optionalTextSchema,
    temperature: optionalTextSchema,
    wind: optionalTextSchema,
    findings: notesSchema,
    recommendations: notesSchema,
  })
  .transform(({ startDate, startTime, finishDate, finishTime, ...observations }) => ({
    startedAt: startTime && `${startDate}T${startTime}`,
    finishedAt: finishTime && `${finishDate}T${finishTime}`,
    observations,
  }));

export type SiteRecordInput = z.output<typeof siteRecordFormSchema>;
