import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PhotoKind } from '../domain/enums';
import type { LookupKind } from '../domain/lookups';
import type { JobDraftSource } from '../services/jobDraft';

export type TabParams = {
  Jobs: undefined;
  Clients: undefined;
  Inventory: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: undefined;
  JobDetail: { jobId: string };
  NewJob: JobDraftSource;
  EditJob: { jobId: string };
  Camera: { jobId: string; kind: PhotoKind };
  PhotoViewer: { jobId: string; photoId: string };
  SiteRecord: { jobId: string };
  ServiceReport: { jobId: string };
  Signature: { jobId: string; clientName: string };
  ClientDetail: { clientId: string };
  NewClient: undefined;
  EditClient: { clientId: string };
  ClientImport: undefined;
  ChemicalDetail: { chemicalId: string };
  NewChemical: undefined;
  EditChemical: { chemicalId: string };
  Expenses: undefined;
  Debtors: undefined;
  BusinessDetails: undefined;
  Lookups: { kind: LookupKind };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
